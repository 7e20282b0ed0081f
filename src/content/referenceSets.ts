/** Each accessor requires its JSON when called, so that launch evaluates none of it. */
import type { BuoyMark } from '../domain/buoyage/types';
import type { LightsConfiguration } from '../domain/lights/types';
import type {
  CloudGenus,
  CodeFlag,
  CodeGroup,
  ScaleStep,
  VhfChannel,
} from '../domain/reference/setItems';
import type { Signal } from '../domain/signals/types';

export function listLightsConfigurations(): LightsConfiguration[] {
  return require('./generated/referenceSets/lights.json');
}

export function listBuoyMarks(): BuoyMark[] {
  return require('./generated/referenceSets/marks.json');
}

export function listSignals(): Signal[] {
  return require('./generated/referenceSets/signals.json');
}

export function listCodeFlags(): CodeFlag[] {
  return require('./generated/referenceSets/flags.json');
}

export function listCodeGroups(): CodeGroup[] {
  return require('./generated/referenceSets/codeGroups.json');
}

export function listVhfChannels(): VhfChannel[] {
  return require('./generated/referenceSets/channels.json');
}

export function listBeaufortSteps(): ScaleStep[] {
  return require('./generated/referenceSets/beaufort.json');
}

export function listDouglasSteps(): ScaleStep[] {
  return require('./generated/referenceSets/douglas.json');
}

export function listCloudGenera(): CloudGenus[] {
  return require('./generated/referenceSets/clouds.json');
}
