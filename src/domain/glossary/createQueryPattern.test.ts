import { createQueryPattern } from './createQueryPattern';

it('matches each word of the query in any case', () => {
  expect('Under-keel clearance'.match(createQueryPattern('under-KEEL'))).toEqual(['Under', 'keel']);
});

it('matches regular expression syntax literally', () => {
  expect('Q(6) or Q6'.match(createQueryPattern('q(6'))).toEqual(['Q(6']);
});

it.each(['', ' ', 'a'])('matches nothing for the query "%s"', (query) => {
  expect('Abaft the beam'.match(createQueryPattern(query))).toBeNull();
});
