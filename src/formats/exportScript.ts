import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { FontLibrary } from '../pagination/fonts/FontLibrary';
import { layOutScript } from '../pagination/layOutScript';
import type { TaskOptions } from '../pagination/types';
import { createFileName } from './fileNames';
import { writePdf } from './pdf/writePdf';
import type {
  ExportedFile,
  ExportFormat,
  ExportOptions,
  ScriptSource,
} from './types';
import { writeText } from './writeText';

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  fdx: 'application/xml',
  // With text/plain, some Android apps append `.txt` to the name.
  fountain: 'text/x-fountain',
  txt: 'text/plain',
};

/** The part of a PDF export's progress that layout takes. */
const LAYOUT_FRACTION = 0.4;

function createSubtask(
  task: TaskOptions,
  from: number,
  to: number,
): TaskOptions {
  return {
    signal: task.signal,
    onProgress: fraction => task.onProgress?.(from + fraction * (to - from)),
  };
}

async function exportPdf(
  { title, text }: ScriptSource,
  options: ExportOptions,
  fonts: FontLibrary,
  task: TaskOptions,
): Promise<Pick<ExportedFile, 'bytes' | 'missingCharacters'>> {
  const layout = await layOutScript(
    text,
    { ...options, fallbackTitle: title },
    fonts,
    createSubtask(task, 0, LAYOUT_FRACTION),
  );
  const writeTask = createSubtask(task, LAYOUT_FRACTION, 1);
  return {
    bytes: await writePdf(layout, fonts, writeTask),
    missingCharacters: layout.missingCharacters,
  };
}

/** Writes a script in any format. Cancelling rejects with `TaskCancelledError`. */
export async function exportScript(
  source: ScriptSource,
  options: ExportOptions,
  fonts: FontLibrary,
  task: TaskOptions = {},
): Promise<ExportedFile> {
  const { format } = options;
  const name = createFileName(source.title, format);
  const mimeType = MIME_TYPES[format];
  if (format === 'pdf') {
    const content = await exportPdf(source, options, fonts, task);
    return { name, mimeType, ...content };
  }
  const text = await writeText(source, { ...options, format }, task);
  const bytes = utf8fromStringLoose(text);
  return { name, mimeType, bytes, missingCharacters: [] };
}
