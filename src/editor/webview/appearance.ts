import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { EditorAppearance } from '../protocol';

/** Publishes `appearance` as the custom properties that `page.css` reads. */
export function createAppearance({
  isDark,
  fontSize,
  bottomInset,
  colors,
  labels,
}: EditorAppearance): Extension {
  const style = Object.entries({
    ...colors,
    fontSize: `${fontSize}px`,
    bottomInset: `${bottomInset}px`,
  })
    .map(([name, value]) => `--${name}: ${value}`)
    .join('; ');
  return [
    EditorView.darkTheme.of(isDark),
    // A new theme makes CodeMirror measure its line heights again.
    EditorView.theme({ '&': { colorScheme: isDark ? 'dark' : 'light' } }),
    EditorView.editorAttributes.of({ style }),
    EditorView.scrollMargins.of(({ scrollDOM }) => ({
      top: fontSize,
      bottom: Math.min(bottomInset, scrollDOM.clientHeight / 2),
    })),
    EditorView.contentAttributes.of(({ state }) => ({
      'aria-label': labels.textArea,
      'aria-placeholder': state.doc.length === 0 ? labels.placeholder : '',
      autocapitalize: 'sentences',
      autocorrect: 'on',
      spellcheck: 'true',
    })),
  ];
}
