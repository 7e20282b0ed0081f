import { z } from 'zod';
import type { VhfChannel } from '../../../src/domain/reference/setItems';
import {
  attachEntry,
  getSetFilePath,
  keywords,
  readItems,
  text,
  type LoadedItem,
} from './setSource';

const megahertz = z.string().regex(/^1[56]\d\.\d{3}$/, 'expected megahertz to three decimals');

const channelSchema = z.strictObject({
  id: text,
  category: text,
  summary: text,
  shipMhz: megahertz,
  coastMhz: megahertz.optional(),
  usage: text,
  keywords,
});

export function loadChannels(contentDirectory: string): LoadedItem<VhfChannel>[] {
  return readItems(getSetFilePath(contentDirectory, 'vhf', 'channels'), channelSchema).map(
    ({ keywords, ...channel }) =>
      attachEntry(
        'vhf',
        { ...channel, title: `Channel ${channel.id} · ${channel.summary}` },
        {
          sentences: [channel.usage, `Ships transmit on ${channel.shipMhz} MHz`],
          keywords: [
            ...keywords,
            `vhf ${channel.id}`,
            `ch ${channel.id}`,
            String(Number(channel.shipMhz)),
          ],
        },
      ),
  );
}
