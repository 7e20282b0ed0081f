/** The forty flags of the International Code of Signals. The hoist is at x = 0. */
import type { PaintColour } from '../../../domain/buoyage/types';
import { mapRange, traceOval, traceRect } from '../primitives/pathData';

type Layer = [colour: PaintColour, path: string];

export interface FlagDesign {
  width: number;
  outline: string;
  /** Painted in order and clipped to `outline`. */
  layers: Layer[];
}

export const FLAG_HEIGHT = 80;
const FLAG_WIDTH = 100;
const PENNANT_WIDTH = 160;
const SUBSTITUTE_WIDTH = 130;

const SALTIRE = 'M0 0h11L100 71v9H89L0 9zM100 0v9L11 80H0v-9L89 0z';
const PENNANT_DISC = traceOval([46, 40, 20, 20]);

function paintRows(...colours: PaintColour[]): Layer[] {
  const height = FLAG_HEIGHT / colours.length;
  return colours.map((colour, index) => [
    colour,
    traceRect(0, index * height, PENNANT_WIDTH, FLAG_HEIGHT),
  ]);
}

function paintColumns(width: number, ...colours: PaintColour[]): Layer[] {
  return colours.map((colour, index) => [
    colour,
    traceRect((index * width) / colours.length, 0, width, FLAG_HEIGHT),
  ]);
}

function paintChequers(count: number, upperHoist: PaintColour, other: PaintColour): Layer[] {
  const [width, height] = [FLAG_WIDTH / count, FLAG_HEIGHT / count];
  const squares = mapRange(count, (row) =>
    mapRange(count / 2, (pair) =>
      traceRect((2 * pair + (row % 2)) * width, row * height, width, height),
    ),
  );
  return [...paintRows(other), [upperHoist, squares.flat().join('')]];
}

function traceCentre(share: number): string {
  const [width, height] = [FLAG_WIDTH * share, FLAG_HEIGHT * share];
  return traceRect((FLAG_WIDTH - width) / 2, (FLAG_HEIGHT - height) / 2, width, height);
}

function traceCross(centreX: number): string {
  return traceRect(centreX - 8, 0, 16, FLAG_HEIGHT) + traceRect(0, 32, PENNANT_WIDTH, 16);
}

function buildFlag(layers: Layer[]): FlagDesign {
  return { width: FLAG_WIDTH, outline: traceRect(0, 0, FLAG_WIDTH, FLAG_HEIGHT), layers };
}

function buildSwallowtail(layers: Layer[]): FlagDesign {
  return { width: FLAG_WIDTH, outline: 'M0 0H100L76 40 100 80H0z', layers };
}

function buildPennant(layers: Layer[]): FlagDesign {
  return { width: PENNANT_WIDTH, outline: 'M0 4L160 26V54L0 76z', layers };
}

function buildSubstitute(layers: Layer[]): FlagDesign {
  return { width: SUBSTITUTE_WIDTH, outline: 'M0 0L130 40 0 80z', layers };
}

const FLAG_DESIGNS: Record<string, FlagDesign> = {
  A: buildSwallowtail(paintColumns(FLAG_WIDTH, 'white', 'blue')),
  B: buildSwallowtail(paintRows('red')),
  C: buildFlag(paintRows('blue', 'white', 'red', 'white', 'blue')),
  D: buildFlag([...paintRows('yellow'), ['blue', traceRect(0, 16, FLAG_WIDTH, 48)]]),
  E: buildFlag(paintRows('blue', 'red')),
  F: buildFlag([...paintRows('white'), ['red', 'M50 0L100 40 50 80 0 40z']]),
  G: buildFlag(paintColumns(FLAG_WIDTH, 'yellow', 'blue', 'yellow', 'blue', 'yellow', 'blue')),
  H: buildFlag(paintColumns(FLAG_WIDTH, 'white', 'red')),
  I: buildFlag([...paintRows('yellow'), ['black', traceOval([50, 40, 20, 20])]]),
  J: buildFlag(paintRows('blue', 'white', 'blue')),
  K: buildFlag(paintColumns(FLAG_WIDTH, 'yellow', 'blue')),
  L: buildFlag(paintChequers(2, 'yellow', 'black')),
  M: buildFlag([...paintRows('blue'), ['white', SALTIRE]]),
  N: buildFlag(paintChequers(4, 'blue', 'white')),
  O: buildFlag([...paintRows('yellow'), ['red', 'M0 0H100V80z']]),
  P: buildFlag([...paintRows('blue'), ['white', traceCentre(0.36)]]),
  Q: buildFlag(paintRows('yellow')),
  R: buildFlag([...paintRows('red'), ['yellow', traceCross(50)]]),
  S: buildFlag([...paintRows('white'), ['blue', traceCentre(0.36)]]),
  T: buildFlag(paintColumns(FLAG_WIDTH, 'red', 'white', 'blue')),
  U: buildFlag(paintChequers(2, 'red', 'white')),
  V: buildFlag([...paintRows('white'), ['red', SALTIRE]]),
  W: buildFlag([...paintRows('blue'), ['white', traceCentre(0.62)], ['red', traceCentre(0.26)]]),
  X: buildFlag([...paintRows('white'), ['blue', traceCross(50)]]),
  Y: buildFlag([
    ...paintRows('yellow'),
    ['red', mapRange(5, (index) => `M${20 + index * 40} 0h20l-100 80h-20z`).join('')],
  ]),
  Z: buildFlag([
    ...paintRows('yellow', 'red'),
    ['black', 'M0 0L50 40 0 80z'],
    ['blue', 'M100 0L50 40 100 80z'],
  ]),
  0: buildPennant(paintColumns(PENNANT_WIDTH, 'yellow', 'red', 'yellow')),
  1: buildPennant([...paintRows('white'), ['red', PENNANT_DISC]]),
  2: buildPennant([...paintRows('blue'), ['white', PENNANT_DISC]]),
  3: buildPennant(paintColumns(PENNANT_WIDTH, 'red', 'white', 'blue')),
  4: buildPennant([...paintRows('red'), ['white', traceCross(50)]]),
  5: buildPennant(paintColumns(PENNANT_WIDTH, 'yellow', 'blue')),
  6: buildPennant(paintRows('black', 'white')),
  7: buildPennant(paintRows('yellow', 'red')),
  8: buildPennant([...paintRows('white'), ['red', traceCross(50)]]),
  9: buildPennant([
    ...paintRows('white', 'red'),
    ['black', traceRect(70, 0, 90, 40)],
    ['yellow', traceRect(70, 40, 90, 40)],
  ]),
  'substitute-1': buildSubstitute([...paintRows('blue'), ['yellow', 'M0 15L81 40 0 65z']]),
  'substitute-2': buildSubstitute(paintColumns(SUBSTITUTE_WIDTH, 'blue', 'white')),
  'substitute-3': buildSubstitute(paintRows('white', 'black', 'white')),
  answering: buildPennant(paintColumns(PENNANT_WIDTH, 'red', 'white', 'red', 'white', 'red')),
};

export function getFlagDesign(flagId: string): FlagDesign {
  const design = FLAG_DESIGNS[flagId];
  if (!design) throw new Error(`Unknown flagId "${flagId}"`);
  return design;
}
