import {
  type ElementType,
  type FountainDocument,
  isPrintedElement,
  readScript,
  type ScriptElement,
  type TextRun,
} from '../fountain';
import { upperCaseLatin } from '../text/letterCase';
import { isCourierText } from './fonts/fontFamilies';

const RUN_STYLERS: Partial<Record<ElementType, (run: TextRun) => TextRun>> = {
  sceneHeading: run => ({ ...run, text: upperCaseLatin(run.text), bold: true }),
  transition: run => ({ ...run, text: upperCaseLatin(run.text) }),
  lyric: run => ({ ...run, italic: true }),
};

function applyElementStyle(element: ScriptElement): ScriptElement {
  const styleRun = RUN_STYLERS[element.type];
  if (!styleRun) {
    return element;
  }
  const lines = element.lines.map(line => ({
    ...line,
    runs: line.runs.map(styleRun),
  }));
  return { ...element, lines };
}

/** Returns the printed elements of a range of lines, in their printed style. */
export function readPrintedElements(
  document: FountainDocument,
  firstLine: number,
  lastLine: number,
): ScriptElement[] {
  return readScript(document, firstLine, lastLine)
    .elements.filter(isPrintedElement)
    .map(applyElementStyle);
}

/** Joins the text of `elements` that needs a font other than Courier. */
export function collectNonCourierText(
  elements: readonly ScriptElement[],
): string {
  const texts = [];
  for (const { lines, sceneNumber } of elements) {
    for (const { runs } of lines) {
      for (const { text } of runs) {
        texts.push(text);
      }
    }
    if (sceneNumber) {
      texts.push(sceneNumber);
    }
  }
  return texts.filter(text => !isCourierText(text)).join(' ');
}
