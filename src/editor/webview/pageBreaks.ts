import { StateEffect, StateField, type Text } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';
import type { PageBreak } from '../protocol';

export const setPageBreaks = StateEffect.define<readonly PageBreak[]>();

/** A page that starts inside a paragraph is marked above that paragraph. */
function createMarkers(
  text: Text,
  pageBreaks: readonly PageBreak[],
): DecorationSet {
  return Decoration.set(
    pageBreaks.map(({ offset, pageNumber }) =>
      Decoration.line({
        class: 'page-start',
        attributes: { 'data-page': String(pageNumber) },
      }).range(text.lineAt(offset).from),
    ),
    true,
  );
}

export const pageBreakMarkers = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update(markers, { changes, effects, newDoc }) {
    const effect = effects.find(candidate => candidate.is(setPageBreaks));
    return effect ? createMarkers(newDoc, effect.value) : markers.map(changes);
  },
  provide: field => EditorView.decorations.from(field),
});
