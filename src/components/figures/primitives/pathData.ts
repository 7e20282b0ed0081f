export type Oval = [centreX: number, centreY: number, radiusX: number, radiusY: number];

export function traceRect(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function traceOval([centreX, centreY, radiusX, radiusY]: Oval): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centreX - radiusX} ${centreY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function mapRange<T>(count: number, buildItem: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => buildItem(index));
}

/** Returns a repeatable, irregular value from 0 to 1, so that a picture never changes. */
export function getNoise(index: number, channel: number): number {
  const value = Math.sin(index * 12.9898 + channel * 78.233) * 43758.5453;
  return value - Math.floor(value);
}
