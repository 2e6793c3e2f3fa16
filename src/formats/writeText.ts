import {
  createPlainRuns,
  FountainDocument,
  isPrintedElement,
  type Script,
  type ScriptElement,
  type TitlePageField,
} from '../fountain';
import { ScriptBuilder } from '../fountain/ScriptBuilder';
import { TaskSlicer } from '../pagination/task';
import type { TaskOptions } from '../pagination/types';
import { writeFdx } from './fdx/writeFdx';
import { writeFountain } from './fountain/writeFountain';
import { writeTxt } from './txt/writeTxt';
import type { ExportFormat, ExportOptions, ScriptSource } from './types';

export interface TextOptions extends Omit<ExportOptions, 'paperSize'> {
  format: Exclude<ExportFormat, 'pdf'>;
}

const LINES_PER_STEP = 1000;

async function readScriptInSlices(
  document: FountainDocument,
  slicer: TaskSlicer,
): Promise<Script> {
  const builder = new ScriptBuilder();
  const { lineCount } = document;
  for (let first = 1; first <= lineCount; first += LINES_PER_STEP) {
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop(0);
    }
    const last = Math.min(first + LINES_PER_STEP - 1, lineCount);
    document.forEachLine(line => builder.addLine(line), first, last);
  }
  return builder.script;
}

function addFallbackTitle(
  fields: TitlePageField[],
  title: string,
): TitlePageField[] {
  const hasTitle = fields.some(
    ({ key, lines }) => key.toLowerCase() === 'title' && lines.length > 0,
  );
  const lines = [{ from: 0, runs: createPlainRuns(title) }];
  return hasTitle ? fields : [{ key: 'Title', lines }, ...fields];
}

/**
 * Gives each heading without a number its position. With numbering off, FDX
 * still keeps the numbers that the writer typed, because it is edited further.
 */
function applySceneNumbers(
  elements: readonly ScriptElement[],
  { format, includeSceneNumbers }: TextOptions,
): void {
  const headings = elements.filter(({ type }) => type === 'sceneHeading');
  headings.forEach((heading, index) => {
    if (includeSceneNumbers) {
      heading.sceneNumber ??= String(index + 1);
    } else if (format === 'txt') {
      heading.sceneNumber = undefined;
    }
  });
}

/** Writes a script as FDX, Fountain or TXT. */
export async function writeText(
  { title, text }: ScriptSource,
  options: TextOptions,
  task?: TaskOptions,
): Promise<string> {
  const slicer = new TaskSlicer(task);
  const document = FountainDocument.parse(text);
  const { titlePage, elements } = await readScriptInSlices(document, slicer);
  const includeTitlePage =
    options.includeTitlePage || !elements.some(isPrintedElement);
  if (options.format === 'fountain') {
    const fountainOptions = { includeTitlePage, fallbackTitle: title };
    return writeFountain(document, fountainOptions, slicer);
  }
  applySceneNumbers(elements, options);
  const script = {
    titlePage: includeTitlePage ? addFallbackTitle(titlePage, title) : [],
    elements,
  };
  return options.format === 'fdx'
    ? writeFdx(script, slicer)
    : writeTxt(script, slicer);
}
