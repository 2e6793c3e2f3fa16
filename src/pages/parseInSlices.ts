import { ChangeSet, Text } from '@codemirror/state';

import { FountainDocument } from '../fountain';
import type { TaskSlicer } from '../pagination/task';

const STEP_LENGTH = 10_000;

/** Parses `text` by appending it in steps, so that no slice is long. */
export async function parseInSlices(
  text: Text,
  slicer: TaskSlicer,
): Promise<FountainDocument> {
  let document = FountainDocument.parse(Text.empty);
  let previousFrom = 0;
  while (document.text.length < text.length) {
    const from = document.text.length;
    // A step inside a long comment parses it again from its start. Steps then
    // grow by as much, which keeps the total linear.
    const { firstLine } = document.reparsedLines;
    const stepLength = STEP_LENGTH + previousFrom - text.line(firstLine).from;
    const { to } = text.lineAt(Math.min(from + stepLength, text.length));
    previousFrom = from;
    const changes = ChangeSet.of({ from, insert: text.slice(from, to) }, from);
    document = document.update(changes, text.slice(0, to));
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop(to / text.length);
    }
  }
  return document;
}
