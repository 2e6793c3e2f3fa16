import { Text } from '@codemirror/state';

/** Splits at `\n` only, so that `toText(value).toString()` equals `value`. */
export function toText(value: string): Text {
  return Text.of(value.split('\n'));
}
