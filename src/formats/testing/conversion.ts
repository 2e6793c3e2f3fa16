import { DOMParser, type Element } from '@xmldom/xmldom';
import { getElementText, parseScript } from '../../fountain';
import { importScript } from '../importScript';
import { writeText, type TextOptions } from '../writeText';

export function importFile(name: string, content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return importScript({
    name,
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
}

export async function importText(name: string, content: string | Uint8Array) {
  return (await importFile(name, content)).text;
}

export function exportText(
  text: string,
  format: TextOptions['format'],
  options: Partial<TextOptions> = {},
) {
  return writeText(
    { title: 'The Mill', text },
    { format, includeTitlePage: false, includeSceneNumbers: false, ...options },
  );
}

/** Returns the type and the text of each element of Fountain `text`. */
export function listElements(text: string) {
  return parseScript(text).elements.map(element => [
    element.type,
    getElementText(element),
  ]);
}

export function createParagraphXml(
  type: string,
  text: string,
  attributes = '',
) {
  const escapedText = text.replace(/>/g, '&gt;');
  return `<Paragraph Type="${type}" ${attributes}><Text>${escapedText}</Text></Paragraph>`;
}

export function createFdx(content: string, afterContent = '') {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<FinalDraft DocumentType="Script"><Content>${content}</Content>${afterContent}</FinalDraft>`;
}

function getChildren(parent: Element, name: string) {
  return Array.from(parent.childNodes).filter(
    child => child.nodeName === name,
  ) as Element[];
}

function listChildParagraphs(parent: Element): string[][] {
  return getChildren(parent, 'Paragraph').flatMap(paragraph => {
    const [dualDialogue] = getChildren(paragraph, 'DualDialogue');
    const texts = getChildren(paragraph, 'Text').map(run => run.textContent);
    return dualDialogue
      ? listChildParagraphs(dualDialogue)
      : [[paragraph.getAttribute('Type') ?? '', texts.join('')]];
  });
}

/** Returns the type and the text of each paragraph, without our FDX reader. */
export function listParagraphs(xml: string) {
  const document = new DOMParser().parseFromString(xml.trim(), 'text/xml');
  const [content] = getChildren(document.documentElement!, 'Content');
  return listChildParagraphs(content);
}
