import { history } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { autoFormatted, typedRangeField } from './autoFormat';
import { caretLineField } from './caretElement';
import { completions } from './completions';
import { cueMarkField } from './cueMark';
import { keepCaretAfterMark } from './forcingMarks';
import { fountainField } from './fountainState';
import { pageBreakMarkers } from './pageBreaks';
import { searchExtension } from './search';
import { streamField } from './streamState';
import { keepTextValid } from '../validText';

/** The extensions that need no DOM. */
export function createScriptState(maxLength: number): Extension {
  return [
    fountainField,
    caretLineField,
    cueMarkField,
    typedRangeField,
    streamField,
    pageBreakMarkers,
    completions,
    searchExtension,
    keepCaretAfterMark,
    keepTextValid(maxLength),
    history({
      minDepth: 200,
      joinToEvent: (transaction, isAdjacent) =>
        isAdjacent || transaction.annotation(autoFormatted) === true,
    }),
  ];
}
