import { ChangeSet, type Text } from '@codemirror/state';
import { FountainDocument, formatPlainText } from '../fountain';
import { getBlockInsertion } from '../fountain/blockInsertion';

interface TranscriptInsertion {
  changes: ChangeSet;
  /** The end of the transcript in the changed text. */
  caretOffset: number;
}

/** Adds `transcript` at the caret as an Action element of its own. */
export function getTranscriptInsertion(
  text: Text,
  caretOffset: number,
  transcript: string,
): TranscriptInsertion {
  const { offset, prefix, suffix } = getBlockInsertion(
    FountainDocument.parse(text),
    caretOffset,
  );
  const action = prefix + formatPlainText('action', transcript);
  return {
    changes: ChangeSet.of(
      { from: offset, insert: action + suffix },
      text.length,
    ),
    caretOffset: offset + action.length,
  };
}
