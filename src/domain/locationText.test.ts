import fc from 'fast-check';

import samples from '../../test/fixtures/location-text.json';
import { parseLocationText } from './locationText';

const SHORT_LINK = 'https://maps.app.goo.gl/ExampleToken12345';

function matchDegrees(degrees) {
  return degrees === null ? null : expect.closeTo(degrees, 4);
}

test.each(samples)('$note', ({ input, expected }) => {
  expect(parseLocationText(input)).toMatchObject({
    name: expected.name,
    lat: matchDegrees(expected.lat),
    lng: matchDegrees(expected.lng),
  });
});

test.each([
  'https://www.google.co.uk/maps/search/?api=1&query=48.8584%2C2.2945',
  'https://www.google.com/maps/search/48.8584,+2.2945?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=1.5,2.5&destination=48.8584,2.2945',
  "https://www.google.com/maps/place/48%C2%B051'30.2%22N+2%C2%B017'40.2%22E/@48.9,2.3,17z",
  'https://maps.google.de/maps?q=loc:48.8584,2.2945',
  'www.google.com/maps?q=48.8584,2.2945',
  '(https://maps.google.com/?q=48.8584,2.2945).',
  'https://www.openstreetmap.org/directions?route=1.5%2C2.5%3B48.8584%2C2.2945',
  'https://osmand.net/go?lat=48.8584&lon=2.2945&z=15',
  'geo:48.8584,2.2945,35;u=10',
  'GEO:48.8584,2.2945?z=16',
  '48.8584, 2.2945.',
])('%s gives coordinates without a name', (text) => {
  expect(parseLocationText(text)).toMatchObject({
    name: null,
    lat: matchDegrees(48.8584),
    lng: matchDegrees(2.2945),
    unresolvedUrl: null,
  });
});

test.each([
  'https://www.google.com/maps/place/Fish+%26+Chips/data=!8m2!3d1.5!4d2.5!3m5!8m2!3d48.8584!4d2.2945',
  'https://maps.google.com/?q=Fish+%26+Chips@48.8584,2.2945',
  'https://maps.apple.com/?ll=48.8584,2.2945&q=Fish%20%26%20Chips',
  'maps://?ll=48.8584,2.2945&q=Fish%20%26%20Chips',
  'https://osmand.net/map/poi/?name=Fish%20%26%20Chips&pin=48.8584,2.2945',
  'geo:48.8584,2.2945(Fish & Chips)',
  'Fish & Chips: https://maps.google.com/?q=48.8584,2.2945',
  'Fish & Chips\r\n48.8584, 2.2945',
  `Fish & Chips\n${SHORT_LINK}\nhttps://maps.google.com/?q=48.8584,2.2945`,
])('%j gives a name and coordinates', (text) => {
  expect(parseLocationText(text)).toMatchObject({
    name: 'Fish & Chips',
    lat: 48.8584,
    lng: 2.2945,
  });
});

test.each(['ルーヴル・美術館', 'Le Louvre'])(
  'a link with the unescaped name %s keeps its pin',
  (name) => {
    const link = `https://www.google.com/maps/place/${name}/@48.9,2.3,17z/data=!8m2!3d48.8606!4d2.3376`;

    expect(parseLocationText(link)).toMatchObject({ name, lat: 48.8606, lng: 2.3376 });
  },
);

test.each([
  'https://www.google.com/maps/@48.8584,2.2945,17z',
  'https://www.google.com/maps/search/cafes/@48.8584,2.2945,15z/data=!8m2!3d1.5!4d2.5',
  'https://www.google.com/maps/dir/1.5,2.5//@48.8584,2.2945,15z',
  'https://www.google.com/maps/embed?pb=!1m3!1d2624.99!2d2.2945!3d48.8584!3m2',
  'https://maps.apple.com/?q=Colosseum&sll=48.8584,2.2945',
  'https://www.openstreetmap.org/#map=17/48.8584/2.2945&layers=C',
  'geo:48.8584,2.2945?q=cafes',
])('%s gives a viewport and no coordinates', (text) => {
  expect(parseLocationText(text)).toMatchObject({
    lat: null,
    lng: null,
    viewport: { lat: 48.8584, lng: 2.2945 },
  });
});

test.each([
  SHORT_LINK,
  'https://maps.apple/p/ExampleToken',
  'https://maps.google.com/?cid=2001',
  'https://www.google.com/maps/place/?q=place_id:ExampleToken',
  'https://www.google.com/search?q=48.8584,2.2945',
  'https://www.openstreetmap.org/way/5013364',
  'https://omaps.app/ExampleTok/Zoo',
  'https://example.org/?q=48.8584,2.2945',
])('%s stays unresolved', (url) => {
  expect(parseLocationText(url)).toEqual({
    name: null,
    lat: null,
    lng: null,
    viewport: null,
    unresolvedUrl: url,
  });
});

test.each(['Hotels.com', '7 11', '24/7', 'Geo: the museum', '5 E 57', 'Bar 1,2'])(
  '%s is a name',
  (name) => {
    expect(parseLocationText(name)).toMatchObject({ name, lat: null, unresolvedUrl: null });
  },
);

test('a malformed escape stays in the name', () => {
  expect(parseLocationText('https://www.google.com/maps/place/100%+Cafe').name).toBe('100% Cafe');
});

test('any text gives valid coordinates or none', () => {
  const fragments = samples.flatMap(({ input }) => input.split(/(?=[/?&!,@#(])/));
  const suffix = fc.array(fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary' })));
  const input = fc.constantFrom(...samples.map((sample) => sample.input));

  fc.assert(
    fc.property(input, fc.nat(150), suffix, (text, prefixLength, parts) => {
      const { lat, lng } = parseLocationText(text.slice(0, prefixLength) + parts.join(''));
      expect(lat === null).toBe(lng === null);
      expect(Math.abs(lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(lng)).toBeLessThanOrEqual(180);
      expect([lat, lng]).not.toEqual([0, 0]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
