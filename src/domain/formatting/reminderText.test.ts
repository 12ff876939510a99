import { describeMissingRequirements, describeWalkingTime } from './reminderText';

test.each([
  [['notifications'], 'Allow notifications'],
  [['locationServices', 'notifications'], 'Turn on location services and notifications'],
  [
    ['backgroundLocation', 'preciseLocation', 'notifications'],
    'Allow always-on location, precise location and notifications',
  ],
])('the missing requirements %j form one sentence', (requirements, expectedStart) => {
  expect(describeMissingRequirements(requirements)).toBe(
    `${expectedStart} in your phone’s settings.`,
  );
});

test.each([
  [100, 'About a 1 min walk'],
  [650, 'About an 8 min walk'],
  [1000, 'About a 13 min walk'],
])('%i m is described as "%s"', (distanceM, expected) => {
  expect(describeWalkingTime(distanceM)).toBe(expected);
});
