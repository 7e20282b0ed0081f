import { describeMark, describeRhythm } from '../domain/buoyage/describeMark';
import { describeView } from '../domain/lights/describeView';
import { listLookAlikes } from '../domain/lights/lookAlikes';
import { listVisibleLights, listVisibleShapes } from '../domain/lights/projection';
import { ASPECTS, type Aspect, type Period } from '../domain/figures/parseFigure';
import { getById } from './getById';
import {
  listBuoyMarks,
  listCodeGroups,
  listLightsConfigurations,
  listSignals,
} from './referenceSets';

const configurations = listLightsConfigurations();

function listColours(id: string, aspect: Aspect) {
  return listVisibleLights(getById(configurations, id), aspect)
    .map((light) => light.colour)
    .join(' ');
}

function listLookAlikeIds(id: string, aspect: Aspect, period: Period) {
  return listLookAlikes(getById(configurations, id), configurations, aspect, period).map(
    (item) => item.id,
  );
}

describe('lights seen from each aspect, top to bottom and left to right', () => {
  it.each([
    ['power-under-50m', 'white green red', 'white green', 'white', 'white red'],
    ['power-50m-or-more', 'white white green red', 'white white green', 'white', 'white white red'],
    ['power-under-12m', 'white green red', 'white green', 'white', 'white red'],
    ['sailing', 'green red', 'green', 'white', 'red'],
    ['sailing-tricolour', 'green red', 'green', 'white', 'red'],
    [
      'sailing-red-over-green',
      'red green green red',
      'red green green',
      'red green white',
      'red green red',
    ],
    [
      'towing-under-50m-tow-over-200m',
      'white white white green red',
      'white white white green',
      'yellow white',
      'white white white red',
    ],
    ['pushing-under-50m', 'white white green red', 'white white green', 'white', 'white white red'],
    ['pushed-ahead', 'green red', 'green', '', 'red'],
    [
      'trawling-50m-or-more-not-making-way',
      'white green white',
      'white green white',
      'green white',
      'white green white',
    ],
    [
      'fishing-making-way',
      'red white green red',
      'red white green',
      'red white white',
      'red white red',
    ],
    ['nuc-making-way', 'red red green red', 'red red green', 'red red white', 'red red red'],
    ['ram-stopped', 'red white red', 'red white red', 'red white red', 'red white red'],
    [
      'pilot-underway',
      'white red green red',
      'white red green',
      'white red white',
      'white red red',
    ],
    ['anchored-50m-to-100m', 'white white', 'white white', 'white white', 'white white'],
  ])('%s', (id, ahead, starboard, astern, port) => {
    expect({
      ahead: listColours(id, 'ahead'),
      starboard: listColours(id, 'starboard'),
      astern: listColours(id, 'astern'),
      port: listColours(id, 'port'),
    }).toEqual({ ahead, starboard, astern, port });
  });
});

describe('light positions', () => {
  const largeYacht = getById(configurations, 'power-50m-or-more');

  it("puts green on the viewer's left and red on the right head-on", () => {
    expect(listVisibleLights(largeYacht, 'ahead').slice(-2)).toMatchObject([
      { colour: 'green', right: -30 },
      { colour: 'red', right: 30 },
    ]);
  });

  it('shows the sternlight and no masthead light from astern', () => {
    expect(listVisibleLights(largeYacht, 'astern')).toMatchObject([
      { colour: 'white', right: 0, up: 24 },
    ]);
  });

  it.each([
    ['starboard', -36, 108],
    ['port', 36, -108],
  ] as const)(
    'puts the lower masthead light towards the bow from %s',
    (aspect, afterRight, forwardRight) => {
      expect(listVisibleLights(largeYacht, aspect).slice(0, 2)).toMatchObject([
        { right: afterRight, up: 150 },
        { right: forwardRight, up: 100 },
      ]);
    },
  );

  it("swaps a dredger's sides between ahead and astern", () => {
    expect(listColours('dredging-not-making-way', 'ahead')).toBe(
      'red white red red green red green',
    );
    expect(listColours('dredging-not-making-way', 'astern')).toBe(
      'red white red green red green red',
    );
  });

  it('keeps point lights at least 17 units apart, except the sectors of a tricolour', () => {
    const crowdedViews = configurations.flatMap((configuration) =>
      ASPECTS.filter((aspect) => {
        const lights = listVisibleLights(configuration, aspect).filter(
          ({ appearance }) => appearance !== 'deck' && appearance !== 'beam',
        );
        return lights.some((first, index) =>
          lights
            .slice(index + 1)
            .some((second) => Math.hypot(first.right - second.right, first.up - second.up) < 17),
        );
      }).map((aspect) => `${configuration.id}/${aspect}`),
    );

    expect(crowdedViews).toEqual(['sailing-tricolour/ahead']);
  });

  it('draws lights that are exactly in line as one', () => {
    expect(listColours('inconspicuous-tow-narrow', 'ahead')).toBe('white');
  });

  it("flashes a purse seiner's yellow lights in turn, one second each", () => {
    const lights = listVisibleLights(getById(configurations, 'purse-seiner'), 'ahead');

    expect(lights.flatMap((light) => light.flashing?.pulses ?? [])).toMatchObject([
      { startSeconds: 0, durationSeconds: 1 },
      { startSeconds: 1, durationSeconds: 1 },
    ]);
  });

  it('lists day shapes from the top', () => {
    const shapes = listVisibleShapes(getById(configurations, 'restricted-tow-over-200m'), 'port');

    expect(shapes.map(({ shape }) => shape)).toEqual(['diamond', 'ball', 'diamond', 'ball']);
  });
});

describe('look-alikes', () => {
  it('matches a short tow with a vessel of 50 m or more head-on', () => {
    expect(listLookAlikeIds('power-50m-or-more', 'ahead', 'night')).toContain(
      'towing-under-50m-tow-200m-or-less',
    );
  });

  it('tells them apart from the beam, where only the tug has its lights in line', () => {
    expect(listLookAlikeIds('power-50m-or-more', 'starboard', 'night')).toEqual(['composite-unit']);
  });

  it('matches a sternlight with an anchor light', () => {
    expect(listLookAlikeIds('sailing', 'astern', 'night')).toContain('anchored-under-50m');
  });

  it('compares shapes by day', () => {
    expect(listLookAlikeIds('nuc-stopped', 'ahead', 'day')).toEqual(['nuc-making-way']);
  });

  it('lists none for a vessel that shows nothing', () => {
    expect(listLookAlikeIds('power-under-50m', 'ahead', 'day')).toEqual([]);
  });
});

describe('buoy lights', () => {
  it.each([
    ['east-cardinal', 'Q(3) 10s', [0, 1, 2]],
    ['south-cardinal', 'Q(6)+LFl 15s', [0, 1, 2, 3, 4, 5, 6]],
    ['west-cardinal', 'Q(9) 15s', [0, 1, 2, 3, 4, 5, 6, 7, 8]],
    ['preferred-channel-to-starboard-b', 'Fl(2+1)G 10s', [0, 1.2, 3.8]],
    ['port-hand-a', 'Fl.R 5s', [0]],
  ])('flashes %s as %s', (id, label, startTimes) => {
    const [rhythm] = getById(listBuoyMarks(), id).rhythms;

    expect(rhythm.label).toBe(label);
    expect(rhythm.timeline.pulses.map((pulse) => pulse.startSeconds)).toEqual(startTimes);
  });

  it('alternates blue and yellow on the emergency wreck buoy', () => {
    expect(getById(listBuoyMarks(), 'emergency-wreck').rhythms[0].timeline).toEqual({
      durationSeconds: 3,
      pulses: [
        { kind: 'blue', startSeconds: 0, durationSeconds: 1 },
        { kind: 'yellow', startSeconds: 1.5, durationSeconds: 1 },
      ],
    });
  });
});

describe('descriptions for screen readers', () => {
  it('gives colours and positions without the vessel or the aspect', () => {
    expect(describeView(getById(configurations, 'nuc-making-way'), 'ahead', 'night')).toBe(
      'Lights at night: red; below that, red; below that, green and red, side by side from the left.',
    );
  });

  it("gives a buoy's paint and topmark without its name", () => {
    expect(describeMark(getById(listBuoyMarks(), 'south-cardinal'))).toBe(
      'A pillar-shaped buoy, yellow above black. On top: two black cones, both points down.',
    );
  });

  it('gives the rate of a continuous light', () => {
    expect(describeRhythm(getById(listBuoyMarks(), 'north-cardinal').rhythms[0])).toBe(
      'A white light flashing 60 times a minute without a break.',
    );
  });
});

it('leaves two seconds between the blasts of a stopped vessel', () => {
  expect(getById(listSignals(), 'fog-stopped').timeline).toEqual({
    durationSeconds: 12,
    pulses: [
      { kind: 'prolonged', startSeconds: 0, durationSeconds: 5 },
      { kind: 'prolonged', startSeconds: 7, durationSeconds: 5 },
    ],
  });
});

it('hoists a repeated letter with the first substitute', () => {
  expect(getById(listCodeGroups(), 'QQ').flagIds).toEqual(['Q', 'substitute-1']);
});
