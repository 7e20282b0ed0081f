import { render, screen } from '@testing-library/react-native';
import { listCloudGenera, listCodeFlags } from '../../content/referenceSets';
import { FigureView } from './FigureView';
import { VesselDrawing } from './Lights/VesselDrawing';

it.each([
  [
    'lights:pilot-underway/port/night',
    'Lights at night: white; below that, red; below that, red to the left.',
  ],
  ['lights:anchored-under-50m/port/day', 'A vessel by day. Shapes: a ball.'],
  [
    'buoy:isolated-danger/night',
    'A white light that repeats every 5 seconds: flash at 0, flash at 1.2 seconds.',
  ],
  ['flags:Q/B', 'On a halyard: plain yellow; below that, a plain red swallowtail.'],
  ['cloud:cumulus', 'Separate white heaps with flat bases in a blue sky'],
])('describes %s by what is seen', (reference, description) => {
  render(<FigureView reference={reference} moduleId="lights" />);

  expect(screen.getByRole('img', { name: description })).toBeOnTheScreen();
});

it.each([
  ['night', 0],
  ['day', 1],
])('by %s draws %d silhouettes', (period, silhouetteCount) => {
  render(<FigureView reference={`lights:sailing/port/${period}`} moduleId="lights" />);

  expect(screen.UNSAFE_queryAllByType(VesselDrawing)).toHaveLength(silhouetteCount);
});

it('has a drawing for each of the 40 flags and 10 clouds', () => {
  const references = [
    ...listCodeFlags().map(({ id }) => `flags:${id}`),
    ...listCloudGenera().map(({ id }) => `cloud:${id}`),
  ];

  render(
    <>
      {references.map((reference) => (
        <FigureView key={reference} reference={reference} moduleId="signals" />
      ))}
    </>,
  );

  expect(screen.getAllByRole('img')).toHaveLength(50);
});
