import { matchLanguage } from './matchLanguage';

it.each([
  [['de-AT'], 'de'],
  [['es-419'], 'es'],
  [['ar_EG'], 'ar'],
  [['pt'], 'pt-BR'],
  [['pt-BR'], 'pt-BR'],
  [['pt-PT'], 'pt-PT'],
  [['pt-AO'], 'pt-PT'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['bs-BA'], 'hr'],
  [['sv-SE', 'fr-CA', 'en-GB'], 'fr'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('maps the device languages %j to %s', (deviceTags, expectedTag) => {
  expect(matchLanguage(deviceTags)).toBe(expectedTag);
});
