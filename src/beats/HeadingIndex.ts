import type { OutlineItem } from '../fountain';
import { truncateToLength } from '../text/graphemes';
import { type Anchor, type BeatKind, MAX_ANCHOR_LENGTH } from './beat';

/** A scene heading or a section, with the anchor that links a card to it. */
export interface Heading {
  item: OutlineItem;
  anchor: Anchor;
}

export type Link =
  { status: 'unlinked' | 'broken' } | { status: 'linked'; heading: Heading };

export function getHeadingKind(kind: BeatKind): OutlineItem['kind'] {
  return kind === 'scene' ? 'scene' : 'section';
}

/** Equal for canonically equivalent spellings. Letter case is significant. */
function getAnchorText(title: string): string {
  return truncateToLength(title.normalize('NFC'), MAX_ANCHOR_LENGTH);
}

/** The headings of one version of a script that a card can link to. */
export class HeadingIndex {
  /** In script order. */
  readonly headings: Heading[] = [];
  private readonly occurrences = {
    scene: new Map<string, Heading[]>(),
    section: new Map<string, Heading[]>(),
  };

  constructor(outline: readonly OutlineItem[]) {
    for (const item of outline.filter(({ title }) => title.trim() !== '')) {
      const sceneAnchor = getAnchorText(item.title);
      const identical = this.occurrences[item.kind].get(sceneAnchor) ?? [];
      const anchor = { sceneAnchor, anchorOccurrence: identical.length };
      const heading = { item, anchor };
      identical.push(heading);
      this.occurrences[item.kind].set(sceneAnchor, identical);
      this.headings.push(heading);
    }
  }

  listHeadings(kind: BeatKind): Heading[] {
    return this.headings.filter(
      ({ item }) => item.kind === getHeadingKind(kind),
    );
  }

  /** Falls back to the first identical heading when the occurrence is gone. */
  resolveLink(beat: Anchor & { kind: BeatKind }): Link {
    if (beat.sceneAnchor === null) {
      return { status: 'unlinked' };
    }
    const identical = this.occurrences[getHeadingKind(beat.kind)].get(
      getAnchorText(beat.sceneAnchor),
    );
    const heading = identical?.[beat.anchorOccurrence] ?? identical?.[0];
    return heading ? { status: 'linked', heading } : { status: 'broken' };
  }

  findHeading(beat: Anchor & { kind: BeatKind }): Heading | null {
    const link = this.resolveLink(beat);
    return link.status === 'linked' ? link.heading : null;
  }
}
