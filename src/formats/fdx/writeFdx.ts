import {
  DOMImplementation,
  XMLSerializer,
  type Document,
  type Element,
} from '@xmldom/xmldom';
import { PLAIN_STYLE, type Script, type TextRun } from '../../fountain';
import type { TaskSlicer } from '../../pagination/task';
import { forEachInSlices } from '../forEachInSlices';
import { layOutTitleRows } from '../titlePage';
import {
  createParagraph,
  ParagraphBuilder,
  type Paragraph,
} from './paragraphs';

// XML 1.0 cannot represent these, even as character references.
const NON_XML_CHARACTERS =
  /[^\t\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const ALIGNMENT_NAMES = { left: 'Left', center: 'Center', right: 'Right' };
const TITLE_PAGE_ROW_COUNT = 50;

function getStyleAttributes(run: TextRun): Record<string, string> {
  const styles = [
    run.bold && 'Bold',
    run.italic && 'Italic',
    run.underline && 'Underline',
  ].filter(Boolean);
  return styles.length > 0 ? { Style: styles.join('+') } : {};
}

/** Serializes one paragraph at a time, so that no DOM of the script is kept. */
class ParagraphSerializer {
  private readonly document: Document = new DOMImplementation().createDocument(
    null,
    '',
  );
  private readonly serializer = new XMLSerializer();
  private noteCount = 0;

  serializeParagraph(paragraph: Paragraph): string {
    const element = this.createParagraphElement(paragraph);
    return this.serializer.serializeToString(element);
  }

  private createElement(
    name: string,
    attributes: Record<string, string>,
    children: Element[] = [],
  ): Element {
    const element = this.document.createElement(name);
    for (const [attributeName, value] of Object.entries(attributes)) {
      element.setAttribute(attributeName, value);
    }
    children.forEach(child => element.appendChild(child));
    return element;
  }

  private createTextElement(run: TextRun): Element {
    const element = this.createElement('Text', getStyleAttributes(run));
    const text = run.text.replace(NON_XML_CHARACTERS, '');
    element.appendChild(this.document.createTextNode(text));
    return element;
  }

  private createPlainParagraphs(lines: string[]): Element[] {
    return lines.map(text =>
      this.createElement('Paragraph', {}, [
        this.createTextElement({ text, ...PLAIN_STYLE }),
      ]),
    );
  }

  private createNoteElement(note: string): Element {
    this.noteCount += 1;
    return this.createElement(
      'ScriptNote',
      { ID: String(this.noteCount) },
      this.createPlainParagraphs(note.split('\n')),
    );
  }

  private createParagraphElement(paragraph: Paragraph): Element {
    const { attributes, runs, notes, summaryLines, dualParagraphs } = paragraph;
    const element = this.createElement('Paragraph', attributes);
    if (summaryLines.length > 0) {
      const lines = this.createPlainParagraphs(summaryLines);
      const summary = this.createElement('Summary', {}, lines);
      element.appendChild(this.createElement('SceneProperties', {}, [summary]));
    }
    if (dualParagraphs.length > 0) {
      const parts = dualParagraphs.map(part =>
        this.createParagraphElement(part),
      );
      element.appendChild(this.createElement('DualDialogue', {}, parts));
    }
    notes.forEach(note => element.appendChild(this.createNoteElement(note)));
    runs.forEach(run => element.appendChild(this.createTextElement(run)));
    return element;
  }
}

function writeTitlePage(
  { titlePage }: Script,
  serializer: ParagraphSerializer,
): string[] {
  if (titlePage.length === 0) {
    return [];
  }
  const rows = layOutTitleRows(titlePage, TITLE_PAGE_ROW_COUNT).map(
    ({ alignment, runs }) => {
      const attributes = { Alignment: ALIGNMENT_NAMES[alignment] };
      const paragraph = createParagraph(attributes, runs);
      return `      ${serializer.serializeParagraph(paragraph)}`;
    },
  );
  return [
    '  <TitlePage>',
    '    <Content>',
    ...rows,
    '    </Content>',
    '  </TitlePage>',
  ];
}

export async function writeFdx(
  script: Script,
  slicer: TaskSlicer,
): Promise<string> {
  const builder = new ParagraphBuilder();
  script.elements.forEach(element => builder.addElement(element));
  const serializer = new ParagraphSerializer();
  const contentLines: string[] = [];
  await forEachInSlices(builder.finish(), slicer, paragraph => {
    contentLines.push(`    ${serializer.serializeParagraph(paragraph)}`);
  });
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="no" ?>',
    '<FinalDraft DocumentType="Script" Template="No" Version="1">',
    '  <Content>',
    ...contentLines,
    '  </Content>',
    ...writeTitlePage(script, serializer),
    '</FinalDraft>',
    '',
  ].join('\n');
}
