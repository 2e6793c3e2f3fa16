import { getComparisonKey, includesQuery } from '../text/comparison';
import { parseCue } from './cue';
import type { FountainDocument } from './FountainDocument';
import { getPlainText } from './inline';
import { getLineLayout } from './lineLayout';
import type { FountainLine } from './types';

interface OutlineEntry {
  /** The start of the heading's line. */
  from: number;
  /** The start of the next scene or section, or the end of the script. */
  to: number;
  title: string;
  /** The synopsis lines under the heading, joined by `\n`, or ''. */
  synopsis: string;
}

export interface OutlineSection extends OutlineEntry {
  kind: 'section';
  depth: number;
}

export interface OutlineScene extends OutlineEntry {
  kind: 'scene';
  /** The scene's position among the scenes, from 1. */
  ordinal: number;
  /** The number written in the heading, without its `#` marks. */
  sceneNumber: string | null;
  /** The characters who speak, by comparison key, in order of first speech. */
  characters: Map<string, string>;
}

export type OutlineItem = OutlineSection | OutlineScene;

function createItem(line: FountainLine, ordinal: number): OutlineItem {
  const { prefix, suffix } = getLineLayout(line);
  const entry = {
    from: line.from,
    to: line.to,
    title: getPlainText(line),
    synopsis: '',
  };
  if (line.type === 'section' && prefix) {
    return { kind: 'section', depth: prefix.to - prefix.from, ...entry };
  }
  return {
    kind: 'scene',
    ordinal,
    sceneNumber: suffix && line.text.slice(suffix.from + 1, suffix.to - 1),
    characters: new Map(),
    ...entry,
  };
}

/** Returns the sections and scenes in script order. */
export function getOutline(document: FountainDocument): OutlineItem[] {
  const items: OutlineItem[] = [];
  let sceneCount = 0;
  let item: OutlineItem | undefined;
  let scene: OutlineScene | undefined;
  document.forEachLine(line => {
    if (line.type === 'sceneHeading' || line.type === 'section') {
      item = createItem(line, sceneCount + 1);
      items.push(item);
      if (item.kind === 'scene') {
        scene = item;
        sceneCount += 1;
      }
    } else if (line.type === 'synopsis' && item) {
      item.synopsis = `${item.synopsis}\n${getPlainText(line)}`.trim();
    } else if (line.type === 'character' && scene) {
      const { name } = parseCue(getPlainText(line));
      if (name !== '') {
        scene.characters.set(getComparisonKey(name), name);
      }
    }
  });
  items.forEach((entry, index) => {
    entry.to = items[index + 1]?.from ?? document.text.length;
  });
  return items;
}

export function getScenes(outline: readonly OutlineItem[]): OutlineScene[] {
  return outline.filter(item => item.kind === 'scene');
}

/** Returns the index of the item that holds `offset`, or -1 before the first. */
export function findOutlineIndex(
  items: readonly OutlineItem[],
  offset: number,
): number {
  const nextIndex = items.findIndex(item => item.from > offset);
  return (nextIndex < 0 ? items.length : nextIndex) - 1;
}

export interface OutlineFilter {
  /** Matches headings, synopses, scene numbers and speakers' names. */
  query: string;
  /** The comparison key of a character who must speak in the scene. */
  characterKey: string | null;
}

/** Returns `outline` itself when the filter is empty. */
export function filterOutline(
  outline: readonly OutlineItem[],
  { query, characterKey }: OutlineFilter,
): readonly OutlineItem[] {
  if (query.trim() === '' && characterKey === null) {
    return outline;
  }
  return outline.filter(item => {
    const scene = item.kind === 'scene' ? item : undefined;
    if (characterKey !== null && !scene?.characters.has(characterKey)) {
      return false;
    }
    const names = scene?.characters.values() ?? [];
    return (
      (scene && getSceneLabel(scene) === query.trim()) ||
      includesQuery([item.title, item.synopsis, ...names].join('\n'), query)
    );
  });
}

/** Returns the scene's written number, or else its position. */
export function getSceneLabel(scene: OutlineScene): string {
  return scene.sceneNumber ?? String(scene.ordinal);
}

export interface Speaker {
  key: string;
  name: string;
  sceneCount: number;
}

/** Returns the characters who speak in a scene, most scenes first. */
export function getSpeakers(outline: readonly OutlineItem[]): Speaker[] {
  const speakers = new Map<string, Speaker>();
  for (const scene of getScenes(outline)) {
    for (const [key, name] of scene.characters) {
      const speaker = speakers.get(key) ?? { key, name, sceneCount: 0 };
      speaker.sceneCount += 1;
      speakers.set(key, speaker);
    }
  }
  return [...speakers.values()].sort((a, b) => b.sceneCount - a.sceneCount);
}
