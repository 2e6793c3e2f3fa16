import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, IconButton } from '../../components/ui';
import { useEditor, useEditorState } from '../../editor/EditorContext';
import { PhoneticToggle } from '../../phonetic/PhoneticToggle';
import { space } from '../../theme';
import { AiButton } from './ai/AiButton';

interface Props {
  /** Gives the whole strip to the buttons that suggestions displace. */
  areSuggestionsHidden: boolean;
}

/** Apart from the strip's other buttons, because it can change on every key. */
function SuggestionArea({ areSuggestionsHidden }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const suggestions = useEditorState(state => state.suggestions);
  const canRedo = useEditorState(state => state.canRedo);

  if (suggestions.length === 0 || areSuggestionsHidden) {
    return (
      <View style={styles.controls}>
        <IconButton
          icon={KeyboardOff}
          label={t('toolbar.hideKeyboard')}
          color="mutedText"
          onPress={() => editor.blur()}
        />
        <IconButton
          icon={Redo2}
          label={t('toolbar.redo')}
          color="mutedText"
          isDisabled={!canRedo}
          onPress={() => editor.runCommand({ name: 'redo' })}
        />
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('toolbar.suggestions')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {suggestions.map((label, index) => (
        <Chip
          key={index}
          label={label}
          isScriptText
          isSelected={index === 0}
          onPress={() => editor.runCommand({ name: 'acceptSuggestion', label })}
        />
      ))}
    </ScrollView>
  );
}

export function SuggestionStrip({ areSuggestionsHidden }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const canUndo = useEditorState(state => state.canUndo);

  return (
    <View style={styles.strip}>
      <PhoneticToggle />
      <SuggestionArea areSuggestionsHidden={areSuggestionsHidden} />
      <IconButton
        icon={Undo2}
        label={t('toolbar.undo')}
        color="mutedText"
        isDisabled={!canUndo}
        onPress={() => editor.undo()}
      />
      <AiButton isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
  suggestions: { gap: 6, paddingHorizontal: 6 },
  controls: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
});
