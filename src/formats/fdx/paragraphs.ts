/** Maps script elements to the paragraphs of an FDX document. */
import {
  getElementText,
  type ElementType,
  type ScriptElement,
} from '../../fountain';
import { joinLines, type Runs } from '../runs';

export interface Paragraph {
  attributes: Record<string, string>;
  runs: Runs;
  notes: string[];
  summaryLines: string[];
  /** Both speeches, when the paragraph holds dual dialogue. */
  dualParagraphs: Paragraph[];
}

const PARAGRAPH_TYPES: Partial<Record<ElementType, string>> = {
  sceneHeading: 'Scene Heading',
  character: 'Character',
  parenthetical: 'Parenthetical',
  dialogue: 'Dialogue',
  lyric: 'Dialogue',
  transition: 'Transition',
};
const MAX_OUTLINE_LEVEL = 3;

export function createParagraph(
  attributes: Paragraph['attributes'],
  runs: Runs = [],
): Paragraph {
  return { attributes, runs, notes: [], summaryLines: [], dualParagraphs: [] };
}

function getAttributes(element: ScriptElement): Paragraph['attributes'] {
  if (element.type === 'section') {
    const level = Math.min(element.depth ?? 1, MAX_OUTLINE_LEVEL);
    return { Type: `Outline ${level}` };
  }
  return {
    Type: PARAGRAPH_TYPES[element.type] ?? 'Action',
    ...(element.type === 'centered' && { Alignment: 'Center' }),
    ...(element.sceneNumber && { Number: element.sceneNumber }),
  };
}

/** Each line of a speech is a paragraph, because dialogue has no space above. */
function getParagraphRuns(element: ScriptElement): Runs[] {
  switch (element.type) {
    case 'dialogue':
      return element.lines.map(line => line.runs);
    case 'lyric':
      return element.lines.map(line =>
        line.runs.map(run => ({ ...run, italic: true })),
      );
    default:
      return [joinLines(element.lines.map(line => line.runs))];
  }
}

export class ParagraphBuilder {
  private readonly paragraphs: Paragraph[] = [];
  private latestHeading: Paragraph | null = null;
  private dualParagraphs: Paragraph[] = [];
  private pendingNotes: string[] = [];
  private hasPendingPageBreak = false;

  addElement(element: ScriptElement): void {
    if (element.type === 'pageBreak') {
      this.hasPendingPageBreak = true;
    } else if (element.type === 'synopsis' && this.latestHeading) {
      this.latestHeading.summaryLines.push(getElementText(element));
    } else if (element.type === 'synopsis' || element.type === 'note') {
      this.pendingNotes.push(getElementText(element));
    } else {
      this.addParagraphs(element);
      return;
    }
    element.notes?.forEach(note => this.pendingNotes.push(note));
  }

  finish(): Paragraph[] {
    if (this.pendingNotes.length > 0) {
      const paragraph = createParagraph({ Type: 'Action' });
      this.paragraphs.push({ ...paragraph, notes: this.pendingNotes });
    }
    return this.paragraphs;
  }

  private addParagraphs(element: ScriptElement): void {
    if (element.type === 'character' && element.dualColumn === 'left') {
      const container = createParagraph({ Type: 'General' });
      this.dualParagraphs = container.dualParagraphs;
      this.addTopLevelParagraph(container);
    }
    getParagraphRuns(element).forEach((runs, index) => {
      const paragraph = createParagraph(getAttributes(element), runs);
      if (index === 0) {
        paragraph.notes = this.pendingNotes.concat(element.notes ?? []);
        this.pendingNotes = [];
      }
      if (element.dualColumn) {
        this.dualParagraphs.push(paragraph);
      } else {
        this.addTopLevelParagraph(paragraph);
      }
      if (element.type === 'sceneHeading' || element.type === 'section') {
        this.latestHeading = paragraph;
      }
    });
  }

  private addTopLevelParagraph(paragraph: Paragraph): void {
    if (this.hasPendingPageBreak) {
      paragraph.attributes.StartsNewPage = 'Yes';
      this.hasPendingPageBreak = false;
    }
    this.paragraphs.push(paragraph);
  }
}
