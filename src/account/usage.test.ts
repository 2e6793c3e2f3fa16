import { createProfile } from './testing/FakeServer';
import { getAiUsedToday } from './usage';

test.each([
  ['2027-01-04T23:59:59Z', 2],
  ['2027-01-05T00:00:00Z', 0],
])('at %s the usage of 4 January counts as %i', (time, expectedCount) => {
  const profile = createProfile({ aiUsageDate: '2027-01-04', aiUsedToday: 2 });

  expect(getAiUsedToday(profile, new Date(time))).toBe(expectedCount);
});
