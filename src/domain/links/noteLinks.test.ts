import { splitNoteLinks } from './noteLinks';

test.each([
  ['Menu (https://example.org/menu?day=1).', ['https://example.org/menu?day=1']],
  ['See www.example.org, then book', ['https://www.example.org']],
  ['javascript:alert(1) file:///etc/hosts http://example.org', ['http://example.org']],
  ['Closed on Monday.So go later', []],
])('the links of "%s" are %j', (note, expectedUrls) => {
  expect(splitNoteLinks(note).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test('the segments join to the original note', () => {
  const note = 'Book:\nhttps://example.org 🎟️ 予約';

  expect(
    splitNoteLinks(note)
      .map(({ text }) => text)
      .join(''),
  ).toBe(note);
});
