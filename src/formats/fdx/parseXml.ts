import { SaxesParser } from 'saxes';
import type { TaskSlicer } from '../../pagination/task';
import { ImportError } from '../ImportError';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** The element's own character data, without that of its children. */
  text: string;
}

const CHUNK_LENGTH = 16_384;
// Final Draft nests about 10 levels. The limit bounds recursion over the tree.
const MAX_DEPTH = 100;
// Bounds the tree's memory. A script of 1,200 pages has about 100,000 elements.
const MAX_ELEMENT_COUNT = 500_000;

function createElement(
  name: string,
  attributes: XmlElement['attributes'],
): XmlElement {
  return { name, attributes, children: [], text: '' };
}

/**
 * Parses a well-formed document in chunks and returns its root element.
 * Rejects with an `ImportError`.
 */
export async function parseXml(
  xml: string,
  slicer: TaskSlicer,
): Promise<XmlElement> {
  const parser = new SaxesParser({ xmlns: false });
  const document = createElement('', {});
  const openElements = [document];
  let elementCount = 0;
  let isInputComplete = false;

  function rejectXml(reason: string): never {
    throw isInputComplete
      ? new ImportError('truncatedXml', `The XML is truncated: ${reason}`)
      : new ImportError(
          'malformedXml',
          `The XML is malformed: ${reason}`,
          parser.line,
        );
  }

  function appendText(text: string): void {
    openElements[openElements.length - 1].text += text;
  }

  parser.on('error', error => rejectXml(error.message));
  parser.on('doctype', doctype => {
    if (doctype.includes('<!ENTITY')) {
      throw new ImportError(
        'entityDeclaration',
        'The XML declares entities, which FDX does not use',
      );
    }
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length > MAX_DEPTH) {
      rejectXml(`elements nest deeper than ${MAX_DEPTH} levels`);
    }
    elementCount += 1;
    if (elementCount > MAX_ELEMENT_COUNT) {
      rejectXml(`it has more than ${MAX_ELEMENT_COUNT} elements`);
    }
    const element = createElement(name, attributes);
    openElements[openElements.length - 1].children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => openElements.pop());
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop(offset / xml.length);
    }
  }
  isInputComplete = true;
  parser.close();
  return document.children[0];
}

/** Returns the elements reached from `parent` through the child names in `path`. */
export function findElements(
  parent: XmlElement,
  ...path: string[]
): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap(element =>
        element.children.filter(child => child.name === name),
      ),
    [parent],
  );
}
