import {
  classifyLine,
  getElementText,
  parseScript,
  type DraftScript,
} from '../fountain';
import { TaskSlicer } from '../pagination/task';
import { decodeText } from './decodeText';
import { readFdx } from './fdx/readFdx';
import { parseFileName } from './fileNames';
import { writeDraft } from './fountain/writeDraft';
import { ImportError } from './ImportError';
import { readTxt } from './txt/readTxt';
import type { ScriptSource } from './types';

export const MAX_IMPORT_MEGABYTES = 20;

// Some Android document providers report a name with no extension.
const IMPORT_EXTENSIONS = ['fountain', 'spmd', 'txt', 'fdx', 'xml', ''];
const XML_EXTENSIONS = ['fdx', 'xml'];
const XML_START = /^\s*<(?:\?xml\s|FinalDraft[\s>])/;
const OTHER_DOCUMENT_START = /^(?:\{\\rtf|%PDF-)/;
const TITLE_PAGE_SEARCH_LENGTH = 10_000;

export interface ImportFile {
  name: string;
  /** When it is known, an oversized file is refused without being read. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    throw new ImportError(
      'fileTooLarge',
      `The file has ${byteCount} bytes; the limit is ${MAX_IMPORT_MEGABYTES} MB`,
    );
  }
}

function rejectFormat(description: string): never {
  throw new ImportError(
    'unsupportedFormat',
    `${description} is not supported; expected Fountain, FDX or plain text`,
  );
}

function hasFountainTitlePage(text: string): boolean {
  const [firstLine] = text.trimStart().split('\n', 1);
  return classifyLine(firstLine, 'start', () => false) === 'titleKey';
}

/** Returns null when `text` is Fountain already. */
async function readDraft(
  text: string,
  extension: string,
  slicer: TaskSlicer,
): Promise<DraftScript | null> {
  if (XML_EXTENSIONS.includes(extension) || XML_START.test(text)) {
    return readFdx(text.trimStart(), slicer);
  }
  if (OTHER_DOCUMENT_START.test(text)) {
    rejectFormat('RTF or PDF content');
  }
  const mayHaveLayout = extension === 'txt' && !hasFountainTitlePage(text);
  return mayHaveLayout ? readTxt(text, slicer) : null;
}

function readTitle(text: string): string {
  const { titlePage } = parseScript(text.slice(0, TITLE_PAGE_SEARCH_LENGTH));
  const field = titlePage.find(({ key }) => key.toLowerCase() === 'title');
  return field ? getElementText(field).replace(/\s+/g, ' ').trim() : '';
}

/**
 * Reads a Fountain, TXT or FDX file. The title comes from the title page, else
 * from the file name. Bad input rejects with an `ImportError`.
 */
export async function importScript(file: ImportFile): Promise<ScriptSource> {
  const { stem, extension } = parseFileName(file.name);
  if (!IMPORT_EXTENSIONS.includes(extension)) {
    rejectFormat(`The extension .${extension}`);
  }
  assertFileSize(file.byteCount ?? 0);
  const bytes = await file.readBytes();
  assertFileSize(bytes.length);

  const fileText = decodeText(bytes);
  if (fileText.trim() === '') {
    throw new ImportError('emptyFile', 'The file is empty: it has no text');
  }
  const slicer = new TaskSlicer();
  const draft = await readDraft(fileText, extension, slicer);
  const text = draft ? await writeDraft(draft, slicer) : fileText;
  return { title: readTitle(text) || stem.trim(), text };
}
