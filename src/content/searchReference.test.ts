import fc from 'fast-check';
import developmentQueries from '../../test/search/developmentQueries.json';
import { findMissedQueries } from '../../test/search/findMissedQueries';
import heldOutQueries from '../../test/search/heldOutQueries.json';
import { searchReference } from './searchReference';

describe('searchReference', () => {
  it.each([
    ['r8', 'Rule 8 · Action to avoid collision'],
    ['8e', 'Rule 8(e) · Action to avoid collision'],
    ['rule 17 a ii', 'Rule 17(a)(ii) · Action by stand-on vessel'],
    ['annex 4', 'Annex IV · Distress signals'],
    ['Ch.13', 'Channel 13 · Bridge to bridge'],
    ['rule thirty-five', 'Rule 35 · Sound signals in restricted visibility'],
    ['force six', 'Beaufort force 6 · Strong breeze'],
    ['flag q', 'Flag Q · Request free pratique'],
    ['25 kts', 'Beaufort force 6 · Strong breeze'],
    ['21.5 knots', 'Beaufort force 6 · Strong breeze'],
    ['wind 38', 'Beaufort force 8 · Gale'],
    ['40 mph', 'Beaufort force 8 · Gale'],
    ['65 km/h', 'Beaufort force 8 · Gale'],
    ['10 m/s', 'Beaufort force 5 · Fresh breeze'],
    ['10 ft waves', 'Douglas sea state 5 · Rough'],
    ['ch 16,13', 'Channel 16 · Distress, safety and calling'],
    ['rule ١٩', 'Rule 19 · Conduct of vessels in restricted visibility'],
  ])('resolves the reference "%s" first', (query, expectedTitle) => {
    expect(searchReference(query)[0]?.title).toBe(expectedTitle);
  });

  it.each([
    ['a title', 'restricted visibility', 'rule-19'],
    ['an abbreviation', 'tss', 'rule-10'],
    ['a misspelling', 'wreck bouy', 'buoyage-emergency-wreck'],
    ['a dotted abbreviation', 't.s.s.', 'rule-10'],
    ['a phonetic spelling', 'kebec', 'code-q'],
    ['a decimal comma', '156,8', 'vhf-16'],
    ['a vessel length', 'lights for 72 m motor yacht', 'lights-power-50m-or-more'],
    ['a white light character with a period', 'Fl(2) 10s', 'buoyage-isolated-danger'],
    ['a coloured light character', 'Fl(3)G.10s', 'buoyage-starboard-hand-a'],
    ['an unfinished word', 'narrow cha', 'rule-9'],
    ['colours in order', 'yellow black yellow', 'buoyage-west-cardinal'],
    ['a light character', 'VQ(6)+LFl.10s', 'buoyage-south-cardinal'],
    ['a counted blast pattern', '1 prolonged 3 short', 'sound-fog-towed'],
    ['Morse typed with smart punctuation', '…-', 'code-v'],
  ])('ranks the entry for %s first', (_description, query, expectedId) => {
    expect(searchReference(query)[0]?.id).toBe(expectedId);
  });

  it('reads "red under white" as "white over red"', () => {
    expect(searchReference('red under white')).toEqual(searchReference('white over red'));
  });

  it.each(['', '   ', 'zzzzqqq', '(((', 'constructor'.repeat(500), '雾', '⚓🚢', '.*[\\'])(
    'returns nothing for unmatched input %#',
    (query) => {
      expect(searchReference(query)).toEqual([]);
    },
  );

  it('returns each entry at most once for any text', () => {
    fc.assert(
      fc.property(fc.string(), (query) => {
        const ids = searchReference(query).map((result) => result.id);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['development', developmentQueries],
    ['held-out', heldOutQueries],
  ])('has an expected entry in the top three for 90%% of the %s queries', (_name, queries) => {
    const missRate = findMissedQueries(queries).length / Object.keys(queries).length;

    expect(missRate).toBeLessThanOrEqual(0.1);
  });
});
