import { normalizeSearchText } from './search-text';

it.each([
  ['muller', 'Müller'],
  ['Mueller', 'Müller'],
  ['Müller', 'MUELLER'],
  ['Mu\u0308ller', 'Müller'],
  ['Mu', 'Müller'],
  ['Mue', 'Müller'],
  ['Muel', 'Müller'],
  ['strasse', 'Hauptstraße'],
  ['Straße', 'HAUPTSTRASSE'],
  ['elektriker', 'Autoelektriker'],
  ['resume', 'Résumé'],
  [' erste   hilfe ', 'Kurs Erste\nHilfe'],
  ['Zertifikat', 'Zertiﬁkat'],
])('lets the query %j find %j', (query, text) => {
  expect(normalizeSearchText(text)).toContain(normalizeSearchText(query));
});

it.each([
  ['miller', 'Müller'],
  ['Meier', 'Maier'],
  ['Диплом', 'Diplom'],
])('does not let the query %j find %j', (query, text) => {
  expect(normalizeSearchText(text)).not.toContain(normalizeSearchText(query));
});
