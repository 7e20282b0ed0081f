import { z } from 'zod';
import { buildSignalTimeline } from '../../../src/domain/signals/buildSignalTimeline';
import { SIGNAL_ELEMENTS, type Signal } from '../../../src/domain/signals/types';
import {
  attachEntry,
  getSetFilePath,
  keywords,
  number,
  readItems,
  text,
  type LoadedItem,
} from './setSource';

const signalSchema = z.strictObject({
  id: text,
  summary: text,
  category: text,
  pattern: text,
  qualifier: text.optional(),
  sequence: z.array(z.enum(SIGNAL_ELEMENTS)),
  gapSeconds: number.positive().default(1),
  maxIntervalSeconds: number.positive().optional(),
  citation: text,
  meaning: text,
  keywords,
});

export function loadSignals(contentDirectory: string): LoadedItem<Signal>[] {
  return readItems(getSetFilePath(contentDirectory, 'sound', 'signals'), signalSchema).map(
    ({ keywords, sequence, gapSeconds, ...source }) => {
      const signal = {
        ...source,
        title: `${source.pattern} · ${source.summary}`,
        timeline: buildSignalTimeline(sequence, gapSeconds),
      };
      return attachEntry('sound', signal, { sentences: [source.meaning], keywords });
    },
  );
}
