export interface Cue {
  readonly name: string;
  /** Everything from the first bracket, such as `(V.O.) (CONT'D)`, or ''. */
  readonly extension: string;
}

/** Splits the printed text of a character cue. */
export function parseCue(text: string): Cue {
  const index = text.indexOf('(');
  return index < 0
    ? { name: text.trim(), extension: '' }
    : {
        name: text.slice(0, index).trim(),
        extension: text.slice(index).trim(),
      };
}
