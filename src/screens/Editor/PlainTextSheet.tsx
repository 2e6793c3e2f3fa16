import { ChangeSet } from '@codemirror/state';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowToast } from '../../components/toast';
import { Button, Sheet, TextInput } from '../../components/ui';
import { findReplacement } from '../../editor/findReplacement';
import { useEditor } from '../../editor/EditorContext';
import type { TextRange } from '../../editor/protocol';
import { removeInvalidCodeUnits } from '../../editor/validText';
import { FountainDocument, getOutline, getScenes } from '../../fountain';
import { MAX_SCRIPT_LENGTH } from '../../storage/limits';
import type { ScriptDocument } from '../../storage/types';
import { cornerRadius, scriptFonts, space, useTheme } from '../../theme';

interface Props {
  document: ScriptDocument;
  isVisible: boolean;
  onClose(): void;
}

/** Text before the first heading counts as a scene. */
function findSceneRange(document: ScriptDocument, offset: number): TextRange {
  const text = document.getText();
  const scenes = getScenes(getOutline(FountainDocument.parse(text)));
  const starts = scenes.map(scene => scene.from);
  return {
    from: starts.filter(start => start <= offset).pop() ?? 0,
    to: starts.find(start => start > offset) ?? text.length,
  };
}

function SceneInput({ document }: Pick<Props, 'document'>): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const showToast = useShowToast();
  const editor = useEditor();
  const [range, setRange] = useState(() =>
    findSceneRange(document, editor.getSelection().from),
  );
  const scriptText = document.getText();
  const sceneText = scriptText.sliceString(range.from, range.to);

  useEffect(
    () =>
      document.subscribe(({ changes }) =>
        setRange(({ from, to }) => ({
          from: changes.mapPos(from, -1),
          to: changes.mapPos(to, 1),
        })),
      ),
    [document],
  );

  function editScene(typedText: string): void {
    const { from, to, insert } = findReplacement(
      sceneText,
      removeInvalidCodeUnits(typedText),
    );
    const changes = ChangeSet.of(
      { from: range.from + from, to: range.from + to, insert },
      scriptText.length,
    );
    if (changes.newLength > MAX_SCRIPT_LENGTH) {
      showToast({ message: t('events.lengthLimitReached'), tone: 'error' });
    } else {
      document.applyChanges(changes, 'command');
    }
  }

  function openScene(offset: number): void {
    const sceneRange = findSceneRange(document, offset);
    setRange(sceneRange);
    editor.scrollToOffset(sceneRange.from);
  }

  return (
    <View style={styles.content}>
      <TextInput
        multiline
        aria-label={t('plainText.field')}
        value={sceneText}
        onChangeText={editScene}
        style={[styles.input, { backgroundColor: colors.field }]}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="small"
          label={t('plainText.previous')}
          isDisabled={range.from === 0}
          onPress={() => openScene(range.from - 1)}
          style={styles.button}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('plainText.next')}
          isDisabled={range.to === scriptText.length}
          onPress={() => openScene(range.to)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

/** Screen readers edit a native text input better than a page in a WebView. */
export function PlainTextSheet({
  document,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Sheet {...sheetProps} title={t('plainText.title')} isScrollable={false}>
      <SceneInput document={document} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: space.md, paddingHorizontal: space.lg },
  input: {
    height: 420,
    flexShrink: 1,
    padding: space.md,
    borderRadius: cornerRadius.md,
    fontFamily: scriptFonts.regular,
    textAlignVertical: 'top',
  },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
