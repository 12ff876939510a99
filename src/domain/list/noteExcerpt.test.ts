import { createPlace } from '../../../test/support/factories';
import { getNoteExcerpt } from './noteExcerpt';

test('a short matching note is returned whole', () => {
  expect(getNoteExcerpt(createPlace({ note: 'try the\nlaksa' }), 'laksa')).toBe('try the laksa');
});

test('there is no excerpt when the name matches too', () => {
  expect(getNoteExcerpt(createPlace({ name: 'Laksa House', note: 'laksa' }), 'laksa')).toBeNull();
});

test('a long note is cut at word boundaries around the match', () => {
  const note = `${'before '.repeat(20)}laksa${' after'.repeat(20)}`;

  expect(getNoteExcerpt(createPlace({ note }), 'laksa')).toMatch(/^…(before )+laksa( after)+…$/);
});

test('the match is found after letters that normalization lengthens', () => {
  const note = `${'Straße '.repeat(200)}Käsekuchen${' danach'.repeat(50)}`;

  expect(getNoteExcerpt(createPlace({ note }), 'kase')).toContain('Käsekuchen');
});

test('the excerpt does not change while its word is typed', () => {
  const place = createPlace({ note: `laksa${' a'.repeat(50)}` });

  expect(getNoteExcerpt(place, 'lak')).toBe(getNoteExcerpt(place, 'laksa'));
});
