/**
 * Outlines in drawing units, with the origin amidships at the waterline and y growing downwards.
 * A profile has its bow on the right. They agree with the mounts in `lights/vessels.yaml`.
 */
import type { VesselId } from '../../../domain/lights/types';
import { HULL_COLORS } from '../../../theme/figureColors';
import { mapRange, traceOval, traceRect } from '../primitives/pathData';
import { buildEnd, tracePerson, traceWindows, type Outline } from './outlineParts';

interface Silhouette {
  hullColor: string;
  /** The height at which masts start, where that is well above the water. */
  mastFoot?: number;
  profile: Outline;
  /** The view from ahead or astern. */
  end: Outline;
}

export const SILHOUETTES: Record<VesselId, Silhouette> = {
  'motor-yacht': {
    hullColor: HULL_COLORS.white,
    profile: {
      hull: 'M-120 0v-5h8l8-14H-6Q60-21 122-31L98 0z',
      structure:
        'M-78-19l6-15H42L74-24V-19zM-88-34l3-3H46l5 3zM-52-37l6-13H14l20 13zM-64-50l3-3H20l3 3zM-26-53l-6-6h34l8 6z',
      glass: `M-62-30H40l12 6H-64zM-38-46H14l9 6H-40z${traceWindows(0, -14, 5, 9)}`,
      rigging: 'M74-30L120-37v6M-84-34v15',
    },
    end: buildEnd(
      [34, 24],
      [
        [29, 37],
        [26, 51],
        [13, 59],
      ],
    ),
  },
  'large-yacht': {
    hullColor: HULL_COLORS.navy,
    profile: {
      hull: 'M-144 0v-5h8l8-17H10Q80-24 144-34L116 0z',
      structure: `M-104-22l7-16H52L86-27V-22zM-114-38l3-3H56l5 3zM-80-41l7-14H24l22 14zM-92-55l3-3H30l4 3zM-58-58l7-12H-8l14 12z${traceOval([-22, -75, 5, 5])}${traceOval([-48, -75, 5, 5])}`,
      glass: `${traceWindows(-88, -33, 11, 9)}${traceWindows(-66, -51, 7, 9)}${traceWindows(-46, -66, 3, 9)}`,
      rigging: 'M86-33L142-40v6M-110-38v16M-88-55v14',
    },
    end: buildEnd(
      [38, 26],
      [
        [33, 41],
        [30, 56],
        [18, 70],
      ],
    ),
  },
  ship: {
    hullColor: HULL_COLORS.rust,
    profile: {
      hull: 'M-148-25H104l6-8h44L136 0H-136l-12-12z',
      structure: `M-116-25v-28h46v28zM-112-53v-13h46v13zM-136-25l2-34h13l2 34z${mapRange(5, (index) => traceRect(-54 + index * 31, -32, 25, 7)).join('')}`,
      glass: `${traceWindows(-107, -62, 4)}${traceWindows(-111, -48, 4)}${traceWindows(-111, -38, 4)}${traceRect(-134, -55, 13, 5)}`,
      rigging: 'M5-25v-30l44 12M67-25v-30l34 14',
    },
    end: buildEnd(
      [42, 30],
      [
        [28, 52],
        [40, 66],
      ],
    ),
  },
  tender: {
    hullColor: HULL_COLORS.slate,
    profile: {
      hull: 'M-62-16H30Q60-17 76-26q6 3 1 9Q62-2 44 0H-62q-8-8 0-16zM-80-24q0-6 7-6h9v14l-6 3V0h-6v-14z',
      structure: `M4-16v-16h14l10 16z${tracePerson(-12, -16)}`,
      glass: 'M9-32l-2-9h3l8 9z',
      rigging: 'M-56-8H36Q58-10 72-20',
    },
    end: { ...buildEnd([30, 15], [[16, 32]]), rigging: 'M-28-8Q0-11 28-8' },
  },
  hovercraft: {
    hullColor: HULL_COLORS.slate,
    profile: {
      hull: 'M-102-16H96q16 2 14 16H-110q-2-12 8-16z',
      structure:
        'M-106-16v-5H100l4 5zM-54-21v-20H54L84-21zM8-41l4-12h28l10 12zM-94-21v-38q0-4 4-4h14q4 0 4 4v38z',
      glass: `${traceWindows(-46, -35, 10)}${traceWindows(16, -49, 2, 10)}`,
      rigging: 'M-83-63v42M-94-54h-10v24h10',
    },
    end: {
      ...buildEnd(
        [54, 17],
        [
          [35, 42],
          [15, 54],
        ],
      ),
      rigging: `${traceOval([-34, -44, 17, 17])}${traceOval([34, -44, 17, 17])}`,
    },
  },
  seaplane: {
    mastFoot: 38,
    hullColor: HULL_COLORS.slate,
    profile: {
      hull: 'M-40-8H70q14 0 16-3Q80 0 62 0H-20z',
      structure:
        'M-108-36l-2-36h12l22 26L-4-52H44l14 10 26 3q8 7 0 14l-40 5H-10zM-6-54q30-10 54-2v4H-6z',
      glass: `M30-49h13l10 8H30z${traceWindows(2, -47, 2, 10)}`,
      rigging: 'M0-20l-6 12M44-20l8 12M0-20L52-8M91-54v44M-112-42h32',
    },
    end: {
      hull: 'M-42-9h18l-3 9h-12zM24-9h18l-3 9H27z',
      structure:
        'M-114-58L0-56l114-2v4L0-50l-114-4zM-14-50h28v20q0 10-14 10t-14-10zM-2-56l2-18 2 18z',
      glass: traceRect(-10, -48, 20, 7),
      rigging: 'M-10-22L-33-9H33L10-22M-14-28L-64-52M14-28L64-52',
    },
  },
  tug: {
    hullColor: HULL_COLORS.rust,
    profile: {
      hull: 'M-88-15H-10Q40-18 84-34q6 12-8 34H-78q-12-4-10-15z',
      structure:
        'M-26-15v-20H46l6 10v10zM4-35l-3-17 4-5h34l4 5-3 17zM-20-35l2-19h11l3 19zM-52-15v-10h14v10z',
      glass: `${traceWindows(6, -51, 3, 9)}${traceWindows(-16, -30, 5)}${mapRange(6, (index) => traceOval([-66 + index * 24, -8, 4, 4])).join('')}`,
    },
    end: buildEnd(
      [36, 24],
      [
        [27, 37],
        [24, 57],
      ],
    ),
  },
  'composite-unit': {
    hullColor: HULL_COLORS.slate,
    profile: {
      hull: 'M-146-18h72V0h-64zM-76-28H150L134 0H-76z',
      structure: `M-126-18v-20h46v20zM-106-38v-22h16v22zM-112-60l-2-14h32l-2 14z${mapRange(5, (index) => traceRect(-58 + index * 35, -34, 28, 6)).join('')}`,
      glass: `${traceWindows(-111, -70, 3)}${traceWindows(-120, -32, 4)}`,
    },
    end: buildEnd(
      [44, 28],
      [
        [14, 60],
        [26, 74],
      ],
    ),
  },
  barge: {
    hullColor: HULL_COLORS.rust,
    profile: {
      hull: 'M-118-22H122L100 0H-108z',
      structure: mapRange(4, (index) => `M${-92 + index * 46}-22l5-14h32l5 14z`).join(''),
    },
    end: { hull: 'M-44-22h88L42 0h-84z', structure: 'M-32-22l7-14h50l7 14z' },
  },
  'submerged-tow': {
    hullColor: HULL_COLORS.slate,
    profile: { hull: 'M-128 0q6-8 26-8H102q20 0 26 8z', rigging: 'M-60-8v8M-20-8v8M20-8v8M60-8v8' },
    end: { hull: 'M-62 0q4-8 22-8h80q18 0 22 8z' },
  },
  'sailing-yacht': {
    hullColor: HULL_COLORS.navy,
    profile: {
      hull: 'M-88-15Q10-14 102-21L88 0H-78z',
      structure: 'M-40-14l5-10h52l24 8v2zM9-184Q-42-110-72-35H9zM16-160L96-25 26-31Q28-100 16-160z',
      glass: traceWindows(-28, -22, 4),
      rigging: 'M12-186L100-21M12-186L-86-15M12-32H-76',
    },
    end: {
      ...buildEnd([25, 17], []),
      structure: 'M-14-16l3-10h22l3 10zM2-184Q44-100 42-36L2-33z',
      rigging: 'M0-186L-17-110-23-17M0-186L17-110 23-17M-17-110h34',
    },
  },
  'sailing-dinghy': {
    hullColor: HULL_COLORS.rust,
    profile: {
      hull: 'M-52-12H56Q50 0 38 0H-50z',
      structure: `M16-128Q-20-90-42-42H16zM21-96L53-17H24z${tracePerson(-34, -12)}`,
      rigging: 'M18-12v-118M18-40H-44',
    },
    end: {
      ...buildEnd([20, 12], []),
      structure: `M2-128Q32-80 32-42H2z${tracePerson(-10, -12)}`,
      rigging: 'M0-12v-118',
    },
  },
  'rowing-boat': {
    hullColor: HULL_COLORS.rust,
    profile: {
      hull: 'M-50-15Q0-10 54-19Q48 0 32 0H-46z',
      structure: tracePerson(0, -12),
      rigging: 'M-2-22L-66-1',
    },
    end: {
      ...buildEnd([21, 13], []),
      structure: tracePerson(-8, -13),
      rigging: 'M-10-22L-64 0M4-22L60 0',
    },
  },
  trawler: {
    hullColor: HULL_COLORS.blue,
    profile: {
      hull: 'M-106-19H0Q60-22 108-39Q100-12 86 0H-98z',
      structure: `M6-19v-21H66l4 12v9zM16-40v-18H58l4 4-3 14z${traceOval([-62, -27, 9, 9])}`,
      glass: `${traceWindows(21, -54, 4)}${traceWindows(14, -34, 4)}`,
      rigging: 'M-98-19l6-46h10l4 46M-92-65l14 46M-42-28L-86-65',
    },
    end: {
      ...buildEnd(
        [33, 28],
        [
          [27, 42],
          [25, 58],
        ],
      ),
      rigging: 'M-30-28l6-40h48l6 40',
    },
  },
  dredger: {
    hullColor: HULL_COLORS.green,
    profile: {
      hull: 'M-128-22H50l6-8h74L114 0H-120z',
      structure:
        'M54-30v-14h44v14zM60-44v-15h34l3 15zM-118-22v-16h32v16zM-110-38l2-14h10l2 14zM-76-22v-7H40v7z',
      glass: `${traceWindows(64, -55, 3)}${traceWindows(59, -40, 4)}`,
      rigging: 'M-70-29l12-26 12 26M20-29l10-24 10 24M-58-55L-66-36M-80-33L30-40M-80-37L30-44',
    },
    end: buildEnd(
      [40, 27],
      [
        [30, 43],
        [33, 59],
      ],
    ),
  },
  minehunter: {
    hullColor: HULL_COLORS.grey,
    profile: {
      hull: 'M-122-17H-50l6-8H60L128-34 106 0H-118z',
      structure: 'M-36-25v-14H66l6 14zM18-39v-18H58l6 18zM-24-39l4-20h20l4 20zM84-28l3-10h12l4 8z',
      glass: `${traceWindows(25, -53, 3, 8)}${traceRect(-20, -59, 20, 4)}`,
      rigging: 'M98-36l18-7M-104-17v-20l-14-6M-76-17v-26l-20-8',
    },
    end: buildEnd(
      [33, 27],
      [
        [27, 41],
        [26, 57],
      ],
    ),
  },
  'pilot-boat': {
    hullColor: HULL_COLORS.orange,
    profile: {
      hull: 'M-84-17H0Q50-18 90-28L68 0H-82z',
      structure: 'M-40-17v-18l6-19H26l4 3-6 17 24 12v5z',
      glass: 'M-29-49h14v11h-17zM-11-49H4v11h-15zM8-49H24l-4 11H8z',
      rigging: 'M40-32L84-38v11M62-35v12M-80-17v-12h40',
    },
    end: buildEnd(
      [30, 21],
      [
        [24, 36],
        [23, 55],
      ],
    ),
  },
};
