import type { DraftScript } from '../../fountain';
import type { TaskSlicer } from '../../pagination/task';
import { forEachInSlices } from '../forEachInSlices';
import { ImportError } from '../ImportError';
import { readTitleRows, type Alignment } from '../titlePage';
import { ContentReader, createNote, startsNewPage } from './ContentReader';
import { findElements, parseXml, type XmlElement } from './parseXml';
import {
  readAnnotations,
  readPlainText,
  readRuns,
  readStyles,
} from './readText';

const ALIGNMENTS = new Map<string | undefined, Alignment>([
  ['Center', 'center'],
  ['Right', 'right'],
]);
// The paragraphs that fit on an A4 page. Later ones are on further title pages.
const MAX_TITLE_PAGE_PARAGRAPHS = 58;

function readAllCapsTypes(root: XmlElement): Set<string | undefined> {
  const allCapsSettings = findElements(root, 'ElementSettings').filter(
    settings =>
      findElements(settings, 'FontSpec')
        .flatMap(readStyles)
        .includes('AllCaps'),
  );
  return new Set(allCapsSettings.map(settings => settings.attributes.Type));
}

/** Fountain has one title page, so the text of any further ones becomes a note. */
function readTitlePages(root: XmlElement): DraftScript {
  const paragraphs = findElements(root, 'TitlePage', 'Content', 'Paragraph');
  const breakIndex = paragraphs.findIndex(
    (paragraph, index) =>
      index === MAX_TITLE_PAGE_PARAGRAPHS ||
      (index > 0 && startsNewPage(paragraph)),
  );
  const firstPageEnd = breakIndex === -1 ? paragraphs.length : breakIndex;
  const rows = paragraphs.slice(0, firstPageEnd).map(paragraph => ({
    alignment: ALIGNMENTS.get(paragraph.attributes.Alignment) ?? 'left',
    runs: readRuns(paragraph),
  }));
  return {
    titlePage: readTitleRows(rows),
    elements: [createNote(readPlainText(paragraphs.slice(firstPageEnd)))],
  };
}

/** Reads a Final Draft document. Rejects with an `ImportError`. */
export async function readFdx(
  xml: string,
  slicer: TaskSlicer,
): Promise<DraftScript> {
  const root = await parseXml(xml, slicer);
  if (root.name !== 'FinalDraft' || !findElements(root, 'Content').length) {
    throw new ImportError(
      'notScreenplay',
      `The XML is not a screenplay: expected <FinalDraft> with <Content>, found <${root.name}>`,
    );
  }
  const reader = new ContentReader(readAllCapsTypes(root));
  const paragraphs = findElements(root, 'Content', 'Paragraph');
  await forEachInSlices(paragraphs, slicer, paragraph =>
    reader.addParagraph(paragraph),
  );
  const detachedNotes = ['ScriptNotes', 'UnanchoredScriptNotes']
    .flatMap(name => readAnnotations(root, name, 'ScriptNote'))
    .map(createNote);
  const { titlePage, elements } = readTitlePages(root);
  return {
    titlePage,
    elements: elements.concat(reader.elements, detachedNotes),
  };
}
