import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAssistantState } from '../../ai/AssistantProvider';
import { useEditor, useEditorState } from '../../editor/EditorContext';
import type { ScriptDocument } from '../../storage/types';
import { MAX_CONTENT_WIDTH, useTheme } from '../../theme';
import { BottomBar } from './BottomBar';
import { FindBar } from './FindBar';
import { KeyboardBar } from './KeyboardBar';
import { SceneNavigator } from './navigator/SceneNavigator';
import { usePageBreaks } from './usePageBreaks';

interface Props {
  document: ScriptDocument;
}

/** Shows the typing rows, the find bar or the bottom bar. */
export function EditorFooter({ document }: Props): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const editor = useEditor();
  const isTyping = useEditorState(state => state.isFocused);
  const [isFinding, setIsFinding] = useState(false);
  const [isNavigatorOpen, setIsNavigatorOpen] = useState(false);
  const pageMap = usePageBreaks(document);
  const paddingBottom = isKeyboardVisible ? 0 : insets.bottom;
  const isGenerating = useAssistantState(state => state.isGenerating);
  const hasNoBar = isGenerating && !isTyping && !isFinding;
  const { scriptId } = document;

  useEffect(
    () =>
      editor.subscribeToEvent('findRequested', () => {
        editor.blur();
        setIsFinding(true);
      }),
    [editor],
  );

  return (
    <View
      style={[
        { paddingBottom, borderColor: colors.divider },
        hasNoBar ? { backgroundColor: colors.page } : styles.footer,
      ]}
    >
      <View style={styles.column}>
        {isFinding && (
          <FindBar isHidden={isTyping} onClose={() => setIsFinding(false)} />
        )}
        {isTyping && (
          <KeyboardBar
            onOpenTitlePage={() =>
              navigation.navigate('TitlePage', { scriptId })
            }
          />
        )}
        {!isTyping && !isFinding && !isGenerating && (
          <BottomBar
            pageMap={pageMap}
            onOpenNavigator={() => setIsNavigatorOpen(true)}
            onFind={() => setIsFinding(true)}
          />
        )}
      </View>
      <SceneNavigator
        document={document}
        isVisible={isNavigatorOpen}
        onClose={() => setIsNavigatorOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
