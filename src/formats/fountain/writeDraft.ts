import {
  formatScript,
  type DraftElement,
  type DraftScript,
  type ElementType,
} from '../../fountain';
import type { TaskSlicer } from '../../pagination/task';
import { forEachInSlices } from '../forEachInSlices';

/** These are written the same way whatever precedes them. */
const INDEPENDENT_TYPES: readonly ElementType[] = [
  'sceneHeading',
  'action',
  'character',
];

/** Writes imported elements as Fountain text, a few elements at a time. */
export async function writeDraft(
  { titlePage, elements }: DraftScript,
  slicer: TaskSlicer,
): Promise<string> {
  const groups: DraftElement[][] = [[]];
  for (const element of elements) {
    if (INDEPENDENT_TYPES.includes(element.type)) {
      groups.push([]);
    }
    groups[groups.length - 1].push(element);
  }
  const texts = [formatScript({ titlePage, elements: [] })];
  await forEachInSlices(groups, slicer, group => {
    texts.push(formatScript({ elements: group }));
  });
  return texts.filter(text => text !== '').join('\n\n');
}
