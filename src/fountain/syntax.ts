/** The Fountain 1.1 rules that decide a line's type. */
import type { LineContext, LineType } from './types';

/** A line of two spaces continues a speech or a note. */
export const CONTINUATION_LINE = '  ';

export const SCENE_PREFIX =
  /^(?:INT\.?\/EXT|EXT\.?\/INT|I\.?\/E|INT|EXT|EST)[. ]/i;

const FIRST_TITLE_KEY =
  /^\ufeff?(?:title|credit|authors?|source|draft date|draft|date|contact|contact info|copyright|notes|revision|format)[ \t]*:/i;
const TITLE_KEY = /^[^\s:][^:]*:(?!\/\/)/;
const FORCED_SCENE_HEADING = /^\.[\p{L}\p{N}]/u;
const PAGE_BREAK = /^={3,}$/;
const UPPER_CASE_LETTER = /\p{Lu}/u;
const LOWER_CASE_OR_CASELESS_LETTER = /[\p{Ll}\p{Lo}]/u;

/**
 * Caseless letters rule a text out, so that a Hindi sentence with `TV` in it
 * is not read as a cue.
 */
export function isUpperCase(text: string): boolean {
  return (
    !LOWER_CASE_OR_CASELESS_LETTER.test(text) && UPPER_CASE_LETTER.test(text)
  );
}

/** Reports whether `text` ends with `mark`, and no backslash escapes it. */
export function endsWithMark(text: string, mark: string): boolean {
  return text.endsWith(mark) && text[text.length - 2] !== '\\';
}

function classifySpeechLine(content: string): LineType {
  if (content.startsWith('(') && content.endsWith(')')) {
    return 'parenthetical';
  }
  if (content.startsWith('~')) {
    return 'lyric';
  }
  return PAGE_BREAK.test(content) ? 'pageBreak' : 'dialogue';
}

function getForcedType(content: string): LineType | undefined {
  switch (content[0]) {
    case '!':
      return 'action';
    case '@':
      return 'character';
    case '~':
      return 'lyric';
    case '#':
      return 'section';
    case '=':
      return PAGE_BREAK.test(content) ? 'pageBreak' : 'synopsis';
    case '>':
      return endsWithMark(content, '<') ? 'centered' : 'transition';
    case '.':
      return FORCED_SCENE_HEADING.test(content) ? 'sceneHeading' : undefined;
    default:
      return undefined;
  }
}

function inferType(text: string, isBeforeText: () => boolean): LineType {
  const content = text.trimStart();
  if (SCENE_PREFIX.test(content)) {
    return 'sceneHeading';
  }
  // Nearly all action is told apart by its second letter.
  if (content[1] >= 'a' && content[1] <= 'z') {
    return 'action';
  }
  const extensionIndex = content.indexOf('(');
  const name = extensionIndex < 0 ? content : content.slice(0, extensionIndex);
  if (!isUpperCase(name)) {
    return 'action';
  }
  if (!isBeforeText()) {
    return content.endsWith('TO:') ? 'transition' : 'action';
  }
  const hasTextAfterExtension =
    extensionIndex >= 0 &&
    LOWER_CASE_OR_CASELESS_LETTER.test(
      content.slice(Math.max(extensionIndex, content.lastIndexOf(')'))),
    );
  return hasTextAfterExtension ? 'action' : 'character';
}

/**
 * Returns the type of a line whose `text` holds no comment. `isBeforeText`
 * reports whether the next line has text; it is called only when that matters.
 */
export function classifyLine(
  text: string,
  context: LineContext,
  isBeforeText: () => boolean,
): LineType {
  const content = text.trim();
  if (content === '') {
    return context === 'speech' && text === CONTINUATION_LINE
      ? 'dialogue'
      : 'blank';
  }
  if (context === 'speech') {
    return classifySpeechLine(content);
  }
  if (context === 'titlePage') {
    return TITLE_KEY.test(text) ? 'titleKey' : 'titleValue';
  }
  if (context === 'start' && FIRST_TITLE_KEY.test(text)) {
    return 'titleKey';
  }
  return (
    getForcedType(content) ??
    (context === 'paragraph' ? 'action' : inferType(text, isBeforeText))
  );
}

/** Returns the context of the line after a line of `type` in `context`. */
export function getNextContext(
  type: LineType,
  context: LineContext,
): LineContext {
  switch (type) {
    case 'note':
      return context;
    case 'boneyard':
      // A heading can follow directly, but a speech or title page continues.
      return context === 'paragraph' ? 'boundary' : context;
    case 'blank':
      return context === 'start' ? 'start' : 'boundary';
    case 'section':
    case 'synopsis':
    case 'pageBreak':
      return 'boundary';
    case 'titleKey':
    case 'titleValue':
      return 'titlePage';
    case 'character':
    case 'parenthetical':
    case 'dialogue':
      return 'speech';
    case 'lyric':
      return context === 'speech' ? 'speech' : 'paragraph';
    default:
      return 'paragraph';
  }
}
