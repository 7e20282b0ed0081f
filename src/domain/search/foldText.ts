/** Letters that Unicode decomposition leaves unchanged, and the typographic apostrophe. */
const REPLACEMENTS: Record<string, string> = { ł: 'l', đ: 'd', ß: 'ss', ς: 'σ', '’': "'" };
/** Latin, Greek and Cyrillic accents, then Arabic vowel signs, hamza and tatweel. */
const DIACRITICS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0640/g;

/** Lower-cases `text` and removes its diacritics, for comparison. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITICS, '')
    .replace(/[łđßς’]/g, (character) => REPLACEMENTS[character] ?? character);
}
