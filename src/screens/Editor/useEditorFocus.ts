import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { EditorHandle } from '../../editor/types';
import type { ScriptDocument } from '../../storage/types';

/** Opens the keyboard for an empty script, and leaves typing when it closes. */
export function useEditorFocus(
  editor: EditorHandle,
  document: ScriptDocument,
): void {
  useEffect(() => {
    if (document.getText().length === 0) {
      editor.focus();
    }
  }, [editor, document]);

  useFocusEffect(
    useCallback(() => {
      // Android's back button hides the keyboard and leaves the text focused.
      // iOS also sends the event on rotation and for a hardware keyboard.
      const subscription = Keyboard.addListener('keyboardDidHide', () => {
        if (Platform.OS === 'android') {
          editor.blur();
        }
      });
      return () => {
        subscription.remove();
        editor.blur();
      };
    }, [editor]),
  );
}
