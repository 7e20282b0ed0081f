import { useMemo, type ReactElement } from 'react';
import { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import type { CloudGenus } from '../../../domain/reference/setItems';
import { useSvgId } from '../../../hooks/useSvgId';
import { FigureCanvas } from '../primitives/FigureCanvas';
import { GradientPath } from '../primitives/GradientPath';
import { traceRect } from '../primitives/pathData';
import { SoftOvals } from '../primitives/SoftOvals';
import type { BrushPass } from './brushes';
import { PAINTERS } from './paintings';

const SIZE = { width: 350, height: 220 };
const HORIZON_Y = 196;

/** Ovals lit from the upper left, which overlap into a cauliflower surface. */
function Billows({
  color,
  shadeColor,
  ovals,
}: Extract<BrushPass, { kind: 'billows' }>): ReactElement {
  const gradientId = useSvgId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="40%" cy="25%" fx="40%" fy="25%" r="85%">
          <Stop offset={0.35} stopColor={color} />
          <Stop offset={1} stopColor={shadeColor} />
        </RadialGradient>
      </Defs>
      {ovals.map(([cx, cy, rx, ry], index) => (
        <Ellipse key={index} cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${gradientId})`} />
      ))}
    </>
  );
}

function Brushwork({ pass }: { pass: BrushPass }): ReactElement {
  switch (pass.kind) {
    case 'soft':
      return <SoftOvals {...pass} />;
    case 'billows':
      return <Billows {...pass} />;
    case 'fill':
      return <GradientPath d={pass.path} colors={pass.colors} opacities={pass.opacities} />;
    case 'stroke':
      return (
        <Path
          d={pass.path}
          fill="none"
          stroke={pass.color}
          strokeOpacity={pass.opacity}
          strokeWidth={pass.width}
          strokeLinecap="round"
        />
      );
  }
}

export function CloudFigure({ genus }: { genus: CloudGenus }): ReactElement {
  const { sky, sea, passes } = useMemo(() => PAINTERS[genus.id](), [genus.id]);
  return (
    <FigureCanvas size={SIZE} description={genus.appearance}>
      <GradientPath d={traceRect(0, 0, SIZE.width, HORIZON_Y + 1)} colors={sky} />
      <GradientPath d={traceRect(0, HORIZON_Y, SIZE.width, SIZE.height - HORIZON_Y)} colors={sea} />
      {passes.map((pass, index) => (
        <Brushwork key={index} pass={pass} />
      ))}
    </FigureCanvas>
  );
}
