import { parseSceneHeading } from './sceneHeading';

test.each([
  ['INT. MILL - DAY', 'interior', 'MILL', 'day'],
  ['ext. yard -- night (1973)', 'exterior', 'yard', 'night'],
  ['INT./EXT. CAR - DUSK - MOVING', 'both', 'CAR', 'twilight'],
  ['INT. HOUSE - KITCHEN', 'interior', 'HOUSE - KITCHEN', 'unspecified'],
  ['INT. DAY CARE - LATER THAT NIGHT', 'interior', 'DAY CARE', 'night'],
  ['INT - MILL - DAY', 'interior', 'MILL', 'day'],
  ['ஆலை - இரவு', 'unspecified', 'ஆலை', 'night'],
])('%s is %s, at %s, by %s', (text, setting, location, daylight) => {
  expect(parseSceneHeading(text)).toMatchObject({
    setting,
    location,
    daylight,
  });
});
