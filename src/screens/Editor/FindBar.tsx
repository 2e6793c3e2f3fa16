import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  Text,
  TextInput,
  Touchable,
} from '../../components/ui';
import { useEditor, useEditorState } from '../../editor/EditorContext';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  cornerRadius,
  space,
  useTheme,
} from '../../theme';

interface Props {
  /** Keeps the query and its highlights while the writer edits a match. */
  isHidden: boolean;
  onClose(): void;
}

export function FindBar({ isHidden, onClose }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const editor = useEditor();
  const { matchCount, matchIndex } = useEditorState(state => state.search);
  const [text, setText] = useState('');
  const [replacement, setReplacement] = useState('');
  const [isCaseSensitive, setIsCaseSensitive] = useState(false);
  const fieldStyle = [styles.field, { backgroundColor: colors.field }];
  const hasNoMatch = matchCount === 0;

  useEffect(
    () => editor.setSearchQuery({ text, isCaseSensitive }),
    [editor, text, isCaseSensitive],
  );
  useEffect(() => () => editor.setSearchQuery(null), [editor]);

  function describeMatches(): string {
    if (hasNoMatch) {
      return text === '' ? '' : t('find.noMatches');
    }
    return matchIndex < 0
      ? t('find.count', { count: matchCount })
      : t('find.position', { position: matchIndex + 1, count: matchCount });
  }

  return (
    <View style={[styles.bar, isHidden && styles.hidden]}>
      <View style={styles.row}>
        <View style={fieldStyle}>
          <TextInput
            autoFocus
            aria-label={t('find.query')}
            placeholder={t('find.query')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            submitBehavior="submit"
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => editor.runCommand({ name: 'findNext' })}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.input}
          />
          <Text
            aria-live="polite"
            variant="footnote"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            color="mutedText"
          >
            {describeMatches()}
          </Text>
        </View>
        <IconButton
          icon={ChevronUp}
          label={t('find.previous')}
          isDisabled={hasNoMatch}
          onPress={() => editor.runCommand({ name: 'findPrevious' })}
        />
        <IconButton
          icon={ChevronDown}
          label={t('find.next')}
          isDisabled={hasNoMatch}
          onPress={() => editor.runCommand({ name: 'findNext' })}
        />
        <IconButton icon={X} label={t('find.close')} onPress={onClose} />
      </View>
      <View style={styles.row}>
        <View style={fieldStyle}>
          <TextInput
            aria-label={t('find.replacement')}
            placeholder={t('find.replacement')}
            autoCapitalize="none"
            autoCorrect={false}
            value={replacement}
            onChangeText={setReplacement}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.input}
          />
        </View>
        <Touchable
          role="switch"
          aria-label={t('find.matchCase')}
          aria-checked={isCaseSensitive}
          onPress={() => setIsCaseSensitive(!isCaseSensitive)}
          style={[
            styles.toggle,
            isCaseSensitive && { backgroundColor: colors.accentTint },
          ]}
        >
          <CaseSensitive
            size={22}
            color={isCaseSensitive ? colors.accent : colors.mutedText}
          />
        </Touchable>
        <Button
          variant="plain"
          size="small"
          label={t('find.replace')}
          isDisabled={hasNoMatch}
          onPress={() =>
            editor.runCommand({ name: 'replaceMatch', replacement })
          }
          style={styles.button}
        />
        <Button
          variant="plain"
          size="small"
          label={t('find.replaceAll')}
          accessibilityLabel={t('find.replaceAllFull')}
          isDisabled={hasNoMatch}
          onPress={() =>
            editor.runCommand({ name: 'replaceAllMatches', replacement })
          }
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 6,
    paddingVertical: space.sm,
    paddingStart: space.md,
    paddingEnd: space.xs,
  },
  hidden: { display: 'none' },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginEnd: space.xs,
    paddingHorizontal: space.md,
    borderRadius: cornerRadius.md,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.md,
  },
  button: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: space.sm },
});
