import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Aspect } from '../../../domain/figures/parseFigure';
import type { VisibleLight } from '../../../domain/lights/projection';
import { LIGHT_COLORS } from '../../../theme/figureColors';
import { GlowingLight } from '../primitives/GlowingLight';
import { GradientPath } from '../primitives/GradientPath';
import { mapRange, traceOval, type Oval } from '../primitives/pathData';
import { SoftOvals } from '../primitives/SoftOvals';

const LIGHT_RADIUS = 4.8;
/** Leaves dark sky between the lights of a vertical line. */
const GLOW_RADIUS = 10;
const DECK_LAMP_SPACING = 20;
const DECK_LAMP_COUNTS: Record<Aspect, number> = { ahead: 4, starboard: 12, astern: 4, port: 12 };

interface LightDrawingProps {
  light: VisibleLight;
  aspect: Aspect;
}

function DeckLights({ light, aspect }: LightDrawingProps): ReactElement {
  const count = DECK_LAMP_COUNTS[aspect];
  const getLamps = (radius: number): Oval[] =>
    mapRange(count, (index) => [
      (index - (count - 1) / 2) * DECK_LAMP_SPACING,
      -light.up - 4,
      radius,
      radius,
    ]);
  return (
    <>
      <SoftOvals ovals={getLamps(15)} color={LIGHT_COLORS.white} opacity={0.3} />
      <Path d={getLamps(1.4).map(traceOval).join('')} fill={LIGHT_COLORS.white} fillOpacity={0.8} />
    </>
  );
}

function Searchlight({ light, aspect }: LightDrawingProps): ReactElement {
  const direction = aspect === 'starboard' || aspect === 'ahead' ? 1 : -1;
  const reach = 170 * direction - light.right;
  return (
    <GradientPath
      d={`M${light.right + direction * 6} ${-light.up}l${reach} 4v36z`}
      colors={[LIGHT_COLORS.white, LIGHT_COLORS.white]}
      opacities={direction > 0 ? [0.8, 0] : [0, 0.8]}
      isHorizontal
    />
  );
}

/** Draws one light with the origin amidships at the waterline. */
export function LightDrawing({ light, aspect }: LightDrawingProps): ReactElement {
  if (light.appearance === 'deck') return <DeckLights light={light} aspect={aspect} />;
  if (light.appearance === 'beam') return <Searchlight light={light} aspect={aspect} />;
  return (
    <GlowingLight
      x={light.right}
      y={-light.up}
      radius={LIGHT_RADIUS}
      glowRadius={GLOW_RADIUS}
      colour={light.colour}
      reflectionY={0}
    />
  );
}
