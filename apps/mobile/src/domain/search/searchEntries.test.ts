import fc from 'fast-check';

import { createSearchEntry, searchEntries } from './searchEntries';

const searchNames = (names, query) =>
  searchEntries(
    names.map((name) => createSearchEntry(name, name, ['Kitchen'])),
    query,
  );

it('ignores case and accents', () => {
  expect(searchNames(['Éclairage', 'Fan'], 'ECLAIR')).toEqual(['Éclairage']);
});

it.each([
  ['Køkken', 'kokken'],
  ['Łazienka', 'lazienka'],
  ['Straße', 'STRASSE'],
])('finds "%s" by its base letters', (name, query) => {
  expect(searchNames([name], query)).toEqual([name]);
});

it('matches a straight apostrophe with a curly one', () => {
  expect(searchNames(['Mia’s lamp'], "mia's")).toEqual(['Mia’s lamp']);
});

it('matches words in any order, across the name and the keywords', () => {
  expect(searchNames(['Pendant', 'Fan'], ' kitchen  pend')).toEqual(['Pendant']);
});

it('lists names that start with the query first', () => {
  expect(searchNames(['Desk lamp', 'Lamp'], 'lamp')).toEqual(['Lamp', 'Desk lamp']);
});

it('treats pattern characters as text', () => {
  expect(searchNames(['Lamp'], '.*')).toEqual([]);
});

it('finds any name by that name', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (name) => {
    expect(searchNames([name], name)).toEqual([name]);
  });
  fc.assert(property, { seed: 1 });
});
