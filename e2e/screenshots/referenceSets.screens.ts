import { navigateTo } from '../previewApp';
import { test } from './screenshotTest';

const SETS = ['buoyage', 'sound', 'code', 'vhf', 'beaufort', 'douglas', 'cloud'];
const ENTRY_IDS = [
  'buoyage-south-cardinal',
  'sound-fog-aground-100m',
  'sound-fog-small-vessel',
  'code-g',
  'code-cb6',
  'vhf-80',
  'beaufort-8',
  'douglas-swell-7',
  'cloud-cumulonimbus',
  'vhf-unknown',
];

test('Lights atlas', async ({ screens, page }) => {
  await screens.open();
  await navigateTo(page, 'ReferenceSet', { set: 'lights' });
  await screens.capture('atlas');
  await screens.press('atlas.aspects.ahead', 'radio');
  await screens.scrollBy(2000);
  await screens.capture('atlas-look-alikes');
  await screens.press('atlas.condition');
  await screens.capture('atlas-conditions');
});

test('Lights atlas opened on an entry', async ({ screens, page }) => {
  await screens.open();
  await navigateTo(page, 'ReferenceEntry', { entryId: 'lights-dredging-making-way' });
  await screens.capture('atlas-entry');
  await screens.press('atlas.periods.day', 'radio');
  await screens.press('atlas.aspects.ahead', 'radio');
  await screens.capture('atlas-day');
});

test('Reference set lists', async ({ screens, page }) => {
  await screens.open();
  for (const set of SETS) {
    await navigateTo(page, 'ReferenceSet', { set });
    await screens.capture(`set-${set}`);
  }
  await navigateTo(page, 'ReferenceSet', { set: 'code' });
  await screens.press('referenceSets.code.groups', 'radio');
  await screens.capture('set-code-groups');
});

test('Reference entries', async ({ screens, page }) => {
  await screens.open();
  for (const entryId of ENTRY_IDS) {
    await navigateTo(page, 'ReferenceEntry', { entryId });
    await screens.capture(`entry-${entryId}`);
  }
  await navigateTo(page, 'ReferenceEntry', { entryId: 'buoyage-north-cardinal' });
  await screens.scrollBy(2000);
  await screens.capture('entry-buoyage-night');
  await navigateTo(page, 'ReferenceEntry', { entryId: 'sound-fog-hampered' });
  await screens.press('referenceSets.sound.play');
  await screens.capture('entry-signal-playing');
});
