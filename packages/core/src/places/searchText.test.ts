import { getSearchForms, normalizeSearchText } from './searchText';

it.each([
  ['  FORLÌ ', 'forli'],
  ["forli'", 'forli'],
  ['L’Aquila', 'l aquila'],
  ['Rhêmes-Notre-Dame', 'rhemes notre dame'],
  ['Weißkugel', 'weisskugel'],
  ['Castro   (BG)', 'castro bg'],
  ['%_', ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('derives the three search forms of a name', () => {
  expect(getSearchForms("Sant'Agata di Puglia")).toEqual({
    words: 'san agata di puglia',
    keywords: 'san agata puglia',
    compact: 'santagatadipuglia',
  });
});

it.each(['porto sant', 'castel del'])('keeps the possibly incomplete last word of %j', (query) => {
  expect(getSearchForms(query).keywords).toBe(query);
});
