import { z } from 'zod';
import {
  ARC_IDS,
  DAY_SHAPES,
  LIGHT_APPEARANCES,
  LIGHT_COLOURS,
  SCENERY_IDS,
  VESSEL_IDS,
  type LightsConfiguration,
  type Position,
} from '../../../src/domain/lights/types';
import { ContentError, readYaml } from '../sourceFiles';
import { loadSignals } from './loadSignals';
import {
  attachEntry,
  getSetFilePath,
  keywords,
  lookUpIn,
  number,
  readItems,
  text,
  type LoadedItem,
} from './setSource';

const position = z
  .tuple([number, number, number])
  .transform(([forward, starboard, up]): Position => ({ forward, starboard, up }));

const vesselsSchema = z.record(z.enum(VESSEL_IDS), z.record(text, position));

const fittingFields = {
  label: text,
  detail: text,
  mount: text,
  offset: position.default({ forward: 0, starboard: 0, up: 0 }),
};

const lightSchema = z.strictObject({
  ...fittingFields,
  arc: z.enum(ARC_IDS),
  colours: z.array(z.enum(LIGHT_COLOURS)).min(1),
  appearance: z.enum(LIGHT_APPEARANCES).default('point'),
  flashPeriodSeconds: number.positive().optional(),
});

const shapeSchema = z.strictObject({
  ...fittingFields,
  shapes: z.array(z.enum(DAY_SHAPES)).min(1),
});

function addPositions(first: Position, second: Position): Position {
  return {
    forward: first.forward + second.forward,
    starboard: first.starboard + second.starboard,
    up: first.up + second.up,
  };
}

function listLabels(heading: string, fittings: { label: string }[]): string | undefined {
  if (fittings.length === 0) return undefined;
  return `${heading}: ${fittings.map(({ label }) => label.toLowerCase()).join('; ')}`;
}

export function loadLights(contentDirectory: string): LoadedItem<LightsConfiguration>[] {
  const getPath = (fileName: string): string =>
    getSetFilePath(contentDirectory, 'lights', fileName);
  const mountsByVessel = readYaml(getPath('vessels'), vesselsSchema);
  const light = lookUpIn(readYaml(getPath('lights'), z.record(text, lightSchema)));
  const shape = lookUpIn(readYaml(getPath('shapes'), z.record(text, shapeSchema)));
  const signalId = z.enum(loadSignals(contentDirectory).map(({ item }) => item.id));
  const filePath = getPath('configurations');
  const configurationSchema = z.strictObject({
    id: text,
    title: text,
    category: text,
    condition: text,
    vessel: z.enum(VESSEL_IDS),
    scenery: z.enum(SCENERY_IDS).optional(),
    citation: text,
    lights: z.array(light).min(1),
    optionalLights: z.array(light).default([]),
    shapes: z.array(shape).default([]),
    fogSignalIds: z.array(signalId).default([]),
    note: text,
    keywords,
  });

  return readItems(filePath, configurationSchema).map(({ keywords, ...source }) => {
    function placeFitting(
      mountId: string,
      offset: Position,
    ): Record<'mount' | 'position', Position> {
      const mount = mountsByVessel[source.vessel][mountId];
      if (!mount) {
        throw new ContentError(filePath, `${source.id}: ${source.vessel} has no mount ${mountId}`);
      }
      return { mount, position: addPositions(mount, offset) };
    }

    const configuration = {
      ...source,
      lights: source.lights.map(({ mount, offset, ...rest }) => ({
        ...rest,
        ...placeFitting(mount, offset),
      })),
      shapes: source.shapes.map(({ mount, offset, ...rest }) => ({
        ...rest,
        ...placeFitting(mount, offset),
      })),
      optionalLights: source.optionalLights.map(({ label }) => ({ label })),
    };
    const sentences = [
      listLabels('By night', source.lights),
      listLabels('By day', source.shapes),
      source.note,
    ];
    return attachEntry('lights', configuration, { sentences, keywords });
  });
}
