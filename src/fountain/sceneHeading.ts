import { getComparisonKey } from '../text/comparison';
import { SCENE_PREFIX } from './syntax';

export type Setting = 'interior' | 'exterior' | 'both' | 'unspecified';
export type Daylight = 'day' | 'night' | 'twilight' | 'unspecified';

export interface SceneHeading {
  /** As typed, such as `INT.`; '' for a forced heading without one. */
  readonly prefix: string;
  readonly setting: Setting;
  readonly location: string;
  /** The text after the location, such as `NIGHT (1973)`, or ''. */
  readonly timeOfDay: string;
  readonly daylight: Daylight;
  /** True when the time only refers to the previous scene, as `LATER` does. */
  readonly isContinuation: boolean;
}

/** A dash that separates the parts of a heading, with its white space. */
export const HEADING_SEPARATOR = /\s[-–—]+(?:\s+|$)/g;

/** English, Tamil, Telugu, Kannada, Malayalam, Hindi, Arabic and Hebrew. */
const TIME_WORDS: Record<Daylight, string> = {
  day: 'day morning afternoon noon midday daytime பகல் காலை மதியம் పగలు ఉదయం ಹಗಲು ಬೆಳಿಗ್ಗೆ പകൽ രാവിലെ दिन सुबह दोपहर نهار صباح יום בוקר',
  night: 'night midnight இரவு రాత్రి ರಾತ್ರಿ രാത്രി रात ليل לילה',
  twilight:
    'dawn dusk sunrise sunset evening twilight மாலை அதிகாலை సాయంత్రం ಸಂಜೆ സന്ധ്യ शाम فجر مساء ערב',
  unspecified: 'continuous later same',
};

const DAYLIGHT_BY_WORD: ReadonlyMap<string, Daylight> = new Map(
  (Object.keys(TIME_WORDS) as Daylight[]).flatMap(daylight =>
    TIME_WORDS[daylight].split(' ').map(word => [word, daylight] as const),
  ),
);

const CASELESS_LETTER = /\p{Lo}/u;

/** Returns undefined when `text` has no word for a time. */
function findDaylight(text: string): Daylight | undefined {
  const matches = getComparisonKey(text)
    .split(/[\s.,()/]+/)
    .map(word => DAYLIGHT_BY_WORD.get(word))
    .filter(daylight => daylight !== undefined);
  return matches.find(daylight => daylight !== 'unspecified') ?? matches[0];
}

function getSetting(prefix: string): Setting {
  if (prefix === '') {
    return 'unspecified';
  }
  if (prefix.includes('/')) {
    return 'both';
  }
  return /^i/i.test(prefix) ? 'interior' : 'exterior';
}

/**
 * Finds the dash before the time: the first one followed by a known word, or
 * else the last one when caseless text follows it. Any other dash, as in
 * `HOUSE - KITCHEN`, belongs to the location.
 */
function findTimeSeparator(text: string): RegExpExecArray | undefined {
  const separators = [...text.matchAll(HEADING_SEPARATOR)];
  return separators.find((separator, index) => {
    const isLast = index === separators.length - 1;
    const part = text.slice(
      separator.index + separator[0].length,
      isLast ? undefined : separators[index + 1].index,
    );
    return (
      findDaylight(part) !== undefined ||
      (isLast && (part === '' || CASELESS_LETTER.test(part)))
    );
  });
}

/** Splits the printed text of a scene heading. */
export function parseSceneHeading(text: string): SceneHeading {
  const prefix = SCENE_PREFIX.exec(text)?.[0].trimEnd() ?? '';
  const rest = text.slice(prefix.length).replace(/^\s+[-–—]+(?=\s+\S)/, '');
  const separator = findTimeSeparator(rest);
  const timeOfDay = separator
    ? rest.slice(separator.index + separator[0].length).trim()
    : '';
  const daylight = findDaylight(timeOfDay);
  return {
    prefix,
    setting: getSetting(prefix),
    location: rest.slice(0, separator?.index).trim(),
    timeOfDay,
    daylight: daylight ?? 'unspecified',
    isContinuation: daylight === 'unspecified',
  };
}
