import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AssistantProvider } from '../../ai/AssistantProvider';
import { Screen } from '../../components/ui';
import { EditorContext } from '../../editor/EditorContext';
import { EditorSurface } from '../../editor/EditorSurface';
import { useEditorHost } from '../../editor/useEditorHost';
import { PhoneticBridge } from '../../phonetic/PhoneticBridge';
import type { ScriptDocument } from '../../storage/types';
import { useTheme } from '../../theme';
import { AiBar } from './ai/AiBar';
import { AiSheet } from './ai/AiSheet';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { FloatingRecorder } from './recorder/FloatingRecorder';
import { useEditorFocus } from './useEditorFocus';
import { useEditorMessages } from './useEditorMessages';
import { useRequestedOffset } from './useRequestedOffset';

interface Props {
  document: ScriptDocument;
}

export function ScriptEditor({ document }: Props): ReactElement {
  const { colors } = useTheme();
  const { host, webViewRef } = useEditorHost(document);
  useEditorFocus(host, document);
  useEditorMessages(host);
  useRequestedOffset(host);

  return (
    <EditorContext value={host}>
      <PhoneticBridge document={document} />
      <AssistantProvider document={document}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Screen isScrollable={false}>
            <EditorHeader document={document} />
            <View style={[styles.fill, { backgroundColor: colors.page }]}>
              <EditorSurface host={host} webViewRef={webViewRef} />
              <FloatingRecorder document={document} />
            </View>
            <AiBar />
            <EditorFooter document={document} />
          </Screen>
        </KeyboardAvoidingView>
        <AiSheet document={document} />
      </AssistantProvider>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
