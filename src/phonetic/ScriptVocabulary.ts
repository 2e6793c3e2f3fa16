import type { Text } from '@codemirror/state';
import type { DocumentChange, ScriptDocument } from '../storage/types';
import { extractNativeWords } from '../transliteration/nativeWords';

/** The text that one slice of the first scan reads, in UTF-16 code units. */
const SLICE_LENGTH = 4000;

/** Counts the Indian-script words of a script, and follows its edits. */
export class ScriptVocabulary {
  private readonly counts = new Map<string, number>();
  private readonly unsubscribe: () => void;
  private scanTimer?: ReturnType<typeof setTimeout>;

  constructor(document: Pick<ScriptDocument, 'getText' | 'subscribe'>) {
    // The scan reads the text as it is now, and edits add their differences,
    // so the sums are right whichever comes first.
    this.unsubscribe = document.subscribe(change => this.applyChange(change));
    this.scanText(document.getText(), 0);
  }

  hasWord(word: string): boolean {
    return (this.counts.get(word) ?? 0) > 0;
  }

  dispose(): void {
    clearTimeout(this.scanTimer);
    this.unsubscribe();
  }

  private scanText(text: Text, from: number): void {
    const { to } = text.lineAt(Math.min(from + SLICE_LENGTH, text.length));
    this.countWords(text.sliceString(from, to), 1);
    if (to < text.length) {
      this.scanTimer = setTimeout(() => this.scanText(text, to), 0);
    }
  }

  private applyChange({ changes, previousText, text }: DocumentChange): void {
    // Changes on one line share its text, so they are counted as one range.
    const ranges: Array<Record<'fromA' | 'toA' | 'fromB' | 'toB', number>> = [];
    changes.iterChangedRanges((startA, endA, startB, endB) => {
      const fromA = previousText.lineAt(startA).from;
      const ends = {
        toA: previousText.lineAt(endA).to,
        toB: text.lineAt(endB).to,
      };
      const lastRange = ranges[ranges.length - 1];
      if (lastRange && fromA <= lastRange.toA) {
        Object.assign(lastRange, ends);
      } else {
        ranges.push({ fromA, fromB: text.lineAt(startB).from, ...ends });
      }
    });
    for (const { fromA, toA, fromB, toB } of ranges) {
      this.countWords(previousText.sliceString(fromA, toA), -1);
      this.countWords(text.sliceString(fromB, toB), 1);
    }
  }

  private countWords(text: string, increment: number): void {
    for (const word of extractNativeWords(text)) {
      const count = (this.counts.get(word) ?? 0) + increment;
      if (count === 0) {
        this.counts.delete(word);
      } else {
        this.counts.set(word, count);
      }
    }
  }
}
