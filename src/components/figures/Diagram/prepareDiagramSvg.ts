import type { DiagramPalette } from '../../../theme/diagramPalette';

const MARKER_COLORS = ['ink', 'muted', 'green', 'red', 'amber', 'blue', 'purple'];

function buildMarker(id: string, color: string, refX: number, path: string): string {
  return (
    `<marker id="${id}" markerUnits="userSpaceOnUse" markerWidth="10" markerHeight="10" ` +
    `viewBox="0 0 10 10" refX="${refX}" refY="5" orient="auto">` +
    `<path d="${path}" fill="var(--${color})"/></marker>`
  );
}

/** Symbols and arrowheads that any diagram may reference, by id. */
export const SHARED_DEFINITIONS: Record<string, string> = {
  yacht:
    '<g id="yacht"><path d="M0-20C6-13 8-5 8 4V18H-8V4C-8-5-6-13 0-20Z"/>' +
    '<rect x="-4" y="-1" width="8" height="12" rx="2.5" fill="var(--paper)" opacity="0.8"/></g>',
  ship:
    '<g id="ship"><path d="M0-32C7-27 9-21 9-15V30H-9V-15C-9-21-7-27 0-32Z"/>' +
    '<path d="M-5-15H5V-4H-5ZM-5-1H5V10H-5ZM-7 17H7V24H-7Z" fill="var(--paper)" opacity="0.7"/></g>',
  'yacht-side':
    '<g id="yacht-side"><path d="M-58-9H20L62-16L48 6H-54ZM-42-9L-36-21H14L30-10Z' +
    'M-26-21L-21-31H0L10-21ZM-14-31L-12-42H-9L-7-31Z"/>' +
    '<path d="M-32-18H12L18-13H-34ZM-18-28H-1L3-24H-20Z" fill="var(--paper)" opacity="0.8"/></g>',
  ...Object.fromEntries(
    MARKER_COLORS.flatMap((color) => [
      [`arrow-${color}`, buildMarker(`arrow-${color}`, color, 7, 'M0 0L10 5L0 10Z')],
      [`arrow-start-${color}`, buildMarker(`arrow-start-${color}`, color, 3, 'M10 0L0 5L10 10Z')],
    ]),
  ),
};

/**
 * react-native-svg crashes on Android when a path with a marker has an unrotated circular arc: it
 * records one point for the arc and then reads three. A 360° rotation draws the same shape, as
 * Bézier curves.
 */
function rotateMarkedArcs(source: string): string {
  return source.replace(/<path [^>]*marker-[^>]*>/g, (element) =>
    element.replace(/ d="[^"]*"/, (pathData) =>
      pathData.replace(
        /(a\s*[\d.]+[\s,]+[\d.]+[\s,]+)0(?=[\s,])/gi,
        (_arc, radii: string) => `${radii}360`,
      ),
    ),
  );
}

/**
 * Turns a diagram's source into standalone SVG: adds the shared definitions that it references
 * and its text defaults, and resolves colour tokens against `palette`.
 */
export function prepareDiagramSvg(source: string, palette: DiagramPalette): string {
  const definitions = Object.entries(SHARED_DEFINITIONS)
    .filter(([id]) => source.includes(`#${id}"`) || source.includes(`#${id})`))
    .map(([, definition]) => definition)
    .join('');
  const colors: Record<string, string> = palette;

  return rotateMarkedArcs(source)
    .replace(/<svg[^>]*>/, `$&<defs>${definitions}</defs><g font-size="13" fill="var(--ink)">`)
    .replace('</svg>', '</g></svg>')
    .replace(/var\(--([a-z-]+)\)/g, (token, name: string) => colors[name] ?? token);
}

/** Prefixes every id and reference in `svg`, so that several diagrams can share a document. */
export function prefixSvgIds(svg: string, prefix: string): string {
  return svg.replace(/( id="|href="#|url\(#)/g, `$1${prefix}-`);
}
