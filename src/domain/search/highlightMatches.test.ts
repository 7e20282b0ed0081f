import { createMatchPattern, highlightMatches, selectPassage } from './highlightMatches';

function listHighlights(text: string, words: string[]) {
  return highlightMatches(text, createMatchPattern(words))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

describe('highlightMatches', () => {
  it('highlights inflections of a word', () => {
    expect(listHighlights('Trawler, when trawling', ['trawl'])).toEqual(['Trawler', 'trawling']);
  });

  it('highlights the words that a number and a synonym stand for', () => {
    expect(listHighlights('Two prolonged blasts', ['2', 'long'])).toEqual(['Two', 'prolonged']);
  });

  it('does not highlight part of another word', () => {
    expect(listHighlights('Reduce speed', ['red'])).toEqual([]);
  });

  it('does not highlight stop words', () => {
    expect(listHighlights('In the fog', ['in', 'the'])).toEqual([]);
  });
});

describe('selectPassage', () => {
  it('starts at the sentence with the most matches', () => {
    const pattern = createMatchPattern(['fog', 'bell']);

    expect(selectPassage('Fog is thick. Ring the bell in fog.', pattern)).toBe(
      'Ring the bell in fog.',
    );
  });

  it('trims a long sentence so that the match is visible', () => {
    const body = `${'word '.repeat(40)}gong ${'word '.repeat(40)}`;

    expect(selectPassage(body, createMatchPattern(['gong']))).toMatch(/^…(word ){9}gong( word)+…$/);
  });
});
