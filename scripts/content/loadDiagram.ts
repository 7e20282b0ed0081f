import { readFileSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import { SHARED_DEFINITIONS } from '../../src/components/figures/Diagram/prepareDiagramSvg';
import type { Diagram } from '../../src/domain/syllabus/types';
import { diagramPalettes } from '../../src/theme/diagramPalette';
import { ContentError, getFileId } from './sourceFiles';

const DIAGRAM_WIDTH = 350;
const MIN_FONT_SIZE = 12;
const SUPPORTED_ELEMENTS = new Set(
  'svg desc defs g use path line polyline polygon rect circle ellipse text'.split(' '),
);
/** Syntax that react-native-svg ignores or draws differently from a browser. */
const UNSUPPORTED_SYNTAX = /&|<!--|\s(style|class|dominant-baseline|paint-order|font-family)=/;

function getCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map((match) => match[1] ?? '');
}

function findSvgFaults(source: string): string[] {
  const validation = XMLValidator.validate(source);
  const unsupportedSyntax = UNSUPPORTED_SYNTAX.exec(source);
  const definedIds = [...Object.keys(SHARED_DEFINITIONS), ...getCaptures(source, / id="(.+?)"/g)];
  return [
    ...(validation === true ? [] : [validation.err.msg]),
    ...(unsupportedSyntax ? [`unsupported syntax "${unsupportedSyntax[0].trim()}"`] : []),
    ...getCaptures(source, /<([a-zA-Z]+)/g)
      .filter((name) => !SUPPORTED_ELEMENTS.has(name))
      .map((name) => `unsupported element <${name}>`),
    ...getCaptures(source, /var\(--(.+?)\)/g)
      .filter((token) => !(token in diagramPalettes.light))
      .map((token) => `unknown colour token --${token}`),
    ...getCaptures(source, /(?:href="|url\()#([\w-]+)/g)
      .filter((id) => !definedIds.includes(id))
      .map((id) => `unknown reference #${id}`),
    ...getCaptures(source, /font-size="(.+?)"/g)
      .filter((size) => Number(size) < MIN_FONT_SIZE)
      .map((size) => `font-size ${size} is below ${MIN_FONT_SIZE}`),
  ];
}

export function loadDiagram(filePath: string): Diagram {
  const source = readFileSync(filePath, 'utf8');
  const [height] = getCaptures(source, new RegExp(`viewBox="0 0 ${DIAGRAM_WIDTH} (\\d+)"`, 'g'));
  const [description] = getCaptures(source, /<desc>(.+?)<\/desc>/gs);
  if (!height) throw new ContentError(filePath, `expected viewBox="0 0 ${DIAGRAM_WIDTH} <height>"`);
  if (!description) throw new ContentError(filePath, 'expected a <desc> element');
  const faults = findSvgFaults(source);
  if (faults.length > 0) throw new ContentError(filePath, faults.join('; '));

  return {
    id: getFileId(filePath),
    description: description.trim().replace(/\s+/g, ' '),
    aspectRatio: DIAGRAM_WIDTH / Number(height),
    svg: source
      .replace(/<desc>.+?<\/desc>/s, '')
      .replace(/>\s+</g, '><')
      .trim(),
  };
}
