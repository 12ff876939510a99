import { getPastedFields, isPaste, readPastedLocation } from './pastedLocation';

const SHORT_LINK = 'https://maps.app.goo.gl/ExampleToken12345';

test.each([
  ['typing at the end', '48.8, 2', '48.8, 2.', false],
  ['typing in the middle', '48.8, 2', '48.85, 2', false],
  ['deleting a selection', '48.8584, 2', '48.8, 2', false],
  ['inserting several characters', '', '48.8, 2', true],
  ['replacing longer text', 'tile museum Lisbon', '48.8, 2', true],
])('%s (%j to %j) is a paste: %s', (_, previousText, text, expected) => {
  expect(isPaste(previousText, text)).toBe(expected);
});

test.each([' ', 'Pier 39, 94133', 'Aida\nOpernring 7'])('%j is ordinary text', (text) => {
  expect(readPastedLocation(text)).toBeNull();
});

test('a link that has only a name is not ordinary text', () => {
  expect(readPastedLocation('geo:0,0?q=Aida')).toMatchObject({ kind: 'nameOnly', name: 'Aida' });
});

test('a short link is appended to an existing note', () => {
  const fields = getPastedFields(readPastedLocation(SHORT_LINK), { name: 'Aida', note: 'Cake' });

  expect(fields).toEqual({ note: `Cake\n${SHORT_LINK}` });
});

test('a short link that the note already holds changes nothing', () => {
  expect(getPastedFields(readPastedLocation(SHORT_LINK), { name: '', note: SHORT_LINK })).toEqual(
    {},
  );
});
