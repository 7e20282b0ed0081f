import type { ReactElement } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useSvgId } from '../../../hooks/useSvgId';
import type { Oval } from './pathData';

interface SoftOvalsProps {
  ovals: Oval[];
  color: string;
  opacity?: number;
  /** The share of the radius that is solid before the edge fades. */
  hardness?: number;
}

/** Ovals with feathered edges. Gradients stand in for blur, which differs between platforms. */
export function SoftOvals({
  ovals,
  color,
  opacity = 1,
  hardness = 0,
}: SoftOvalsProps): ReactElement {
  const gradientId = useSvgId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={hardness} stopColor={color} stopOpacity={opacity} />
          <Stop offset={(1 + hardness) / 2} stopColor={color} stopOpacity={opacity * 0.38} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {ovals.map(([cx, cy, rx, ry], index) => (
        <Ellipse key={index} cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${gradientId})`} />
      ))}
    </>
  );
}
