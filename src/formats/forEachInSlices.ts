import type { TaskSlicer } from '../pagination/task';

/** Visits `items` in order, and lets the UI run whenever a slice is over. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  slicer: TaskSlicer,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index], index);
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop(index / items.length);
    }
  }
}
