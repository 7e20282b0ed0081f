/**
 * Usage: npm run render:diagrams -- <output.png> <diagram.svg>...
 * Draws each diagram in the light theme beside the dark theme, two diagrams to a row.
 */
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import {
  prefixSvgIds,
  prepareDiagramSvg,
} from '../../src/components/figures/Diagram/prepareDiagramSvg';
import { diagramPalettes } from '../../src/theme/diagramPalette';
import { loadDiagram } from './loadDiagram';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/bricolage-grotesque';
const CELL_WIDTH = 350;
const CELL_GAP = 8;
const LABEL_HEIGHT = 20;
const COLUMN_COUNT = 4;

const [outputPath, ...diagramPaths] = process.argv.slice(2);
if (!outputPath) throw new Error('Expected an output path followed by diagram paths');

const cells = diagramPaths.map(loadDiagram).flatMap((diagram) =>
  Object.values(diagramPalettes).map((palette) => ({
    diagram,
    palette,
    height: CELL_WIDTH / diagram.aspectRatio,
  })),
);

let sheetHeight = 0;
let sheetBody = '';
for (let startIndex = 0; startIndex < cells.length; startIndex += COLUMN_COUNT) {
  const row = cells.slice(startIndex, startIndex + COLUMN_COUNT);
  for (const [columnIndex, { diagram, palette, height }] of row.entries()) {
    const size = `width="${CELL_WIDTH}" height="${height}"`;
    const sizedSvg = prepareDiagramSvg(diagram.svg, palette).replace('<svg', `<svg ${size}`);
    const svg = prefixSvgIds(sizedSvg, `cell${startIndex + columnIndex}`);
    sheetBody +=
      `<g transform="translate(${columnIndex * (CELL_WIDTH + CELL_GAP)} ${sheetHeight + LABEL_HEIGHT})">` +
      `<text y="-5" font-size="12">${diagram.id}</text><rect ${size} fill="${palette.paper}"/>${svg}</g>`;
  }
  sheetHeight += LABEL_HEIGHT + Math.max(...row.map((cell) => cell.height));
}

const sheetWidth = COLUMN_COUNT * (CELL_WIDTH + CELL_GAP);
const sheet = new Resvg(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${sheetWidth}" height="${sheetHeight}">${sheetBody}</svg>`,
  {
    background: 'white',
    font: {
      loadSystemFonts: false,
      fontDirs: ['400Regular', '700Bold'].map((weight) => `${FONT_DIRECTORY}/${weight}`),
      defaultFontFamily: 'Bricolage Grotesque',
    },
  },
);
writeFileSync(outputPath, sheet.render().asPng());
