import { getComparisonKey } from '../text/comparison';
import { parseCue } from './cue';
import type { FountainDocument } from './FountainDocument';
import { parseSceneHeading, type Daylight, type Setting } from './sceneHeading';
import { getElementText, readScript } from './script';
import { isPrintedElement } from './ScriptBuilder';
import { countWords } from './words';

export interface NamedCount {
  name: string;
  count: number;
}

/** Only printed text counts: not the title page, sections, synopses or comments. */
export interface ScriptStatistics {
  wordCount: number;
  dialogueWordCount: number;
  /** The words of each scene, in script order. */
  scenes: NamedCount[];
  /** The spoken words of each character, largest first. */
  characters: NamedCount[];
  /** The scenes in each location, largest first. */
  locations: NamedCount[];
  settings: Record<Setting, number>;
  daylight: Record<Daylight, number>;
}

/** Counts by name. Equivalent spellings share the entry of the first. */
class NameCounter {
  private readonly entries = new Map<string, NamedCount>();

  getEntry(name: string): NamedCount {
    const key = getComparisonKey(name);
    const entry = this.entries.get(key) ?? { name, count: 0 };
    this.entries.set(key, entry);
    return entry;
  }

  getSortedEntries(): NamedCount[] {
    return [...this.entries.values()]
      .filter(entry => entry.name !== '')
      .sort((a, b) => b.count - a.count);
  }
}

export function getStatistics(document: FountainDocument): ScriptStatistics {
  const characters = new NameCounter();
  const locations = new NameCounter();
  const scenes: NamedCount[] = [];
  const settings = { interior: 0, exterior: 0, both: 0, unspecified: 0 };
  const daylight = { day: 0, night: 0, twilight: 0, unspecified: 0 };
  let wordCount = 0;
  let dialogueWordCount = 0;
  let speaker: NamedCount | undefined;
  let sceneDaylight: Daylight = 'unspecified';

  for (const element of readScript(document).elements.filter(
    isPrintedElement,
  )) {
    const text = getElementText(element);
    const count = countWords(text);
    if (element.type === 'sceneHeading') {
      const heading = parseSceneHeading(text);
      // `CONTINUOUS` and `LATER` keep the daylight of the previous scene.
      if (!heading.isContinuation) {
        sceneDaylight = heading.daylight;
      }
      scenes.push({ name: text, count: 0 });
      locations.getEntry(heading.location).count += 1;
      settings[heading.setting] += 1;
      daylight[sceneDaylight] += 1;
    } else if (element.type === 'character') {
      speaker = characters.getEntry(parseCue(text).name);
    } else if (
      speaker &&
      element.isInSpeech &&
      element.type !== 'parenthetical'
    ) {
      speaker.count += count;
      dialogueWordCount += count;
    }
    wordCount += count;
    if (scenes.length > 0) {
      scenes[scenes.length - 1].count += count;
    }
  }
  return {
    wordCount,
    dialogueWordCount,
    scenes,
    characters: characters.getSortedEntries(),
    locations: locations.getSortedEntries(),
    settings,
    daylight,
  };
}
