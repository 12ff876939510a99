import { normalizeSearchText } from './search';

test.each([
  ['Straße', 'strasse'],
  ['Malmö', 'malmo'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Đà Nẵng', 'da nang'],
  ['İstanbul Kadıköy', 'istanbul kadikoy'],
  ['Ærø', 'aero'],
  ['Sacré-Cœur', 'sacre-coeur'],
  ['Ρόδος', 'ροδοσ'],
  ['Орёл', 'орел'],
  ['Katz’s', "katz's"],
  ['Cafe\u0301', 'cafe'],
])('%s is normalized to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each(['がっこう', 'パン', 'น้ำตก', 'दिल्ली', '서울', 'القاهرة'])('%s is unchanged', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
