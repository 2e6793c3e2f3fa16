import {
  createPlainRuns,
  type DraftElement,
  type ElementType,
} from '../../fountain';
import { hasText, joinLines } from '../runs';
import { findElements, type XmlElement } from './parseXml';
import { readAnnotations, readRuns } from './readText';

/** Every other paragraph type is action. */
const ELEMENT_TYPES = new Map<string, ElementType>([
  ['Scene Heading', 'sceneHeading'],
  ['Character', 'character'],
  ['Parenthetical', 'parenthetical'],
  ['Dialogue', 'dialogue'],
  ['Transition', 'transition'],
  ['Lyric', 'lyric'],
  ['Lyrics', 'lyric'],
  ['Singing', 'lyric'],
  ['Outline 1', 'section'],
  ['Outline 2', 'section'],
  ['Outline 3', 'section'],
  ['Outline Body', 'synopsis'],
]);

export function createNote(text: string): DraftElement {
  return { type: 'note', runs: createPlainRuns(text) };
}

export function startsNewPage(paragraph: XmlElement): boolean {
  return paragraph.attributes.StartsNewPage === 'Yes';
}

function getElementType({ attributes }: XmlElement): ElementType {
  return (
    ELEMENT_TYPES.get(attributes.Type ?? '') ??
    (attributes.Alignment === 'Center' ? 'centered' : 'action')
  );
}

/** Converts the paragraphs of the script's body to elements, in order. */
export class ContentReader {
  readonly elements: DraftElement[] = [];
  private isAfterEmptyDialogue = false;

  /** `allCapsTypes` are the paragraph types that the file shows in capitals. */
  constructor(private readonly allCapsTypes: ReadonlySet<string | undefined>) {}

  addParagraph(paragraph: XmlElement): void {
    if (startsNewPage(paragraph) && this.elements.length > 0) {
      this.elements.push({ type: 'pageBreak', runs: [] });
    }
    findElements(paragraph, 'DualDialogue').forEach(dualDialogue =>
      this.addDualDialogue(dualDialogue),
    );
    this.addText(paragraph);
    readAnnotations(paragraph, 'SceneProperties', 'Summary').forEach(text =>
      this.elements.push({ type: 'synopsis', runs: createPlainRuns(text) }),
    );
  }

  private addDualDialogue(dualDialogue: XmlElement): void {
    const firstIndex = this.elements.length;
    findElements(dualDialogue, 'Paragraph').forEach(paragraph =>
      this.addParagraph(paragraph),
    );
    const [, secondCue] = this.elements
      .slice(firstIndex)
      .filter(element => element.type === 'character');
    if (secondCue) {
      secondCue.isDual = true;
    }
  }

  private addText(paragraph: XmlElement): void {
    const { Type: typeName = '', Number: sceneNumber } = paragraph.attributes;
    const type = getElementType(paragraph);
    let runs = readRuns(paragraph, this.allCapsTypes.has(typeName));
    const notes = readAnnotations(paragraph, 'ScriptNote');
    if (!hasText(runs)) {
      this.isAfterEmptyDialogue = type === 'dialogue';
      notes.forEach(note => this.elements.push(createNote(note)));
      return;
    }
    if (type === 'dialogue' && this.isAfterEmptyDialogue) {
      runs = joinLines([[], runs]);
    }
    this.isAfterEmptyDialogue = false;
    this.elements.push({
      type,
      runs,
      notes,
      sceneNumber,
      depth: type === 'section' ? Number(typeName.slice(-1)) : undefined,
      isInSpeech: type === 'lyric',
    });
  }
}
