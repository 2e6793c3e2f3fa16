import { getRunsText } from '../../fountain';
import { upperCaseLatin } from '../../text/letterCase';
import type { Runs } from '../runs';
import { findElements, type XmlElement } from './parseXml';

// Final Draft for Mac stores a soft return as U+2028.
const LINE_SEPARATORS = /\r\n?|[\u2028\u2029]/g;

export function readStyles(element: XmlElement): string[] {
  return element.attributes.Style?.split('+') ?? [];
}

/** Returns the text of `paragraph` in the letter case that Final Draft shows. */
export function readRuns(paragraph: XmlElement, isAllCaps = false): Runs {
  return findElements(paragraph, 'Text').map(element => {
    const styles = readStyles(element);
    const text = element.text.replace(LINE_SEPARATORS, '\n');
    return {
      text:
        isAllCaps || styles.includes('AllCaps') ? upperCaseLatin(text) : text,
      bold: styles.includes('Bold'),
      italic: styles.includes('Italic'),
      underline: styles.includes('Underline'),
    };
  });
}

export function readPlainText(paragraphs: readonly XmlElement[]): string {
  return paragraphs
    .map(paragraph => getRunsText(readRuns(paragraph)))
    .join('\n')
    .trim();
}

/** Returns the text of each non-empty note or summary at `path` in `parent`. */
export function readAnnotations(
  parent: XmlElement,
  ...path: string[]
): string[] {
  return findElements(parent, ...path)
    .map(annotation => readPlainText(findElements(annotation, 'Paragraph')))
    .filter(text => text !== '');
}
