import { markGlossaryTerms } from './markGlossaryTerms';

const TERMS = [
  { id: 'bulkhead', term: 'Bulkhead' },
  { id: 'collision-bulkhead', term: 'Collision bulkhead' },
  { id: 'list', term: 'List', aliases: ['angle of list'], markedIn: [] },
  { id: 'trim', term: 'Trim', markedIn: ['stability'] },
  { id: 'agreement', term: 'Seafarer employment agreement', aliases: ['SEA'] },
  { id: 'marpol', term: 'MARPOL' },
].map((term) => ({ moduleId: 'stability', aliases: [], definition: '', ...term }));

describe('markGlossaryTerms', () => {
  it.each([
    [
      'only the first use',
      'A bulkhead.\n\nA bulkhead.',
      'A [bulkhead](glossary:bulkhead).\n\nA bulkhead.',
    ],
    ['a capitalised plural', '**Bulkheads** help.', '**[Bulkheads](glossary:bulkhead)** help.'],
    [
      'the longest term',
      'A collision bulkhead.',
      'A [collision bulkhead](glossary:collision-bulkhead).',
    ],
    ['an acronym in capitals only', 'At sea, your SEA.', 'At sea, your [SEA](glossary:agreement).'],
    [
      'only the alias of an everyday word',
      'List the angle of list.',
      'List the [angle of list](glossary:list).',
    ],
    [
      'the text of a callout',
      '> **Bulkhead**\n> A bulkhead.',
      '> **Bulkhead**\n> A [bulkhead](glossary:bulkhead).',
    ],
    ['a restricted term in its module', 'Her trim.', 'Her [trim](glossary:trim).'],
  ])('marks %s', (_description, bodyMd, expected) => {
    expect(markGlossaryTerms(bodyMd, 'stability', TERMS)).toBe(expected);
  });

  it.each([
    ['a heading', '## The bulkhead'],
    ['a table', '| bulkhead | wall |'],
    ['a figure', '![A bulkhead](diagram:con-bulkhead)'],
    ['the sources', '## Sources\n\nMARPOL.'],
    ['a citation', 'See MARPOL Annex I.'],
    ['part of a word', 'A bulkhead-mounted lamp.'],
    ['a restricted term in another module', 'Trim the sails.'],
  ])('leaves %s unmarked', (_description, bodyMd) => {
    expect(markGlossaryTerms(bodyMd, 'construction', TERMS)).toBe(bodyMd);
  });
});
