import { COURIER, getFaceName } from '../../pagination/fonts/fontFamilies';
import type { FontLibrary } from '../../pagination/fonts/FontLibrary';
import { TaskSlicer } from '../../pagination/task';
import type { Page, ScriptLayout, TaskOptions } from '../../pagination/types';

function listCourierFaceNames(pages: readonly Page[]): string[] {
  const faceNames = new Set([getFaceName(COURIER)]);
  for (const { lines } of pages) {
    for (const { runs } of lines) {
      for (const run of runs) {
        if (run.bold || run.italic) {
          faceNames.add(getFaceName(COURIER, run));
        }
      }
    }
  }
  return [...faceNames];
}

/** `fonts` must be the library that `layout` was made with. */
export async function writePdf(
  layout: ScriptLayout,
  fonts: FontLibrary,
  task?: TaskOptions,
): Promise<Uint8Array> {
  const slicer = new TaskSlicer(task);
  await Promise.all(
    listCourierFaceNames(layout.pages).map(name => fonts.loadFace(name)),
  );
  // Imported on first use, so that app launch does not evaluate pdfkit. It must
  // follow `loadFace`, which prepares Hermes for pdfkit's import of fontkit.
  const { writeDocument } = await import('./writeDocument');
  return writeDocument(layout, fonts, slicer);
}
