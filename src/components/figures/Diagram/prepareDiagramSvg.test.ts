import { diagramPalettes } from '../../../theme/diagramPalette';
import { prepareDiagramSvg } from './prepareDiagramSvg';

function preparePath(attributes: string) {
  return prepareDiagramSvg(`<svg><path ${attributes}/></svg>`, diagramPalettes.light);
}

it('rotates each arc of a path with an arrowhead by 360°, which Android can draw', () => {
  const svg = preparePath(
    'd="M0 0A46 46 0 0 1 9 9a2.5,2.5,0,1,0,5,5" marker-end="url(#arrow-ink)"',
  );

  expect(svg).toContain('d="M0 0A46 46 360 0 1 9 9a2.5,2.5,360,1,0,5,5"');
});

it('keeps the arcs of a path without a marker', () => {
  expect(preparePath('d="M0 0A46 46 0 0 1 9 9"')).toContain('d="M0 0A46 46 0 0 1 9 9"');
});

it('keeps the rotation of an arc that already has one', () => {
  const svg = preparePath('d="M0 0A9 4 0.5 0 1 9 9" marker-end="url(#arrow-ink)"');

  expect(svg).toContain('d="M0 0A9 4 0.5 0 1 9 9"');
});
