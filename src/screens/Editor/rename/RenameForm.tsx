import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, TextField, ToggleRow } from '../../../components/ui';
import {
  findNameOccurrences,
  renameCharacter,
  type CompletionIndex,
  type FountainDocument,
  type TextRange,
} from '../../../fountain';
import type { ScriptDocument } from '../../../storage/types';
import { getComparisonKey } from '../../../text/comparison';
import { upperCaseLatin } from '../../../text/letterCase';
import { space } from '../../../theme';
import { useApplyCommand } from '../../../tools/useApplyCommand';
import { useShowUndoToast } from '../../../tools/useShowUndoToast';
import {
  characterNameSchema,
  MAX_NAME_LENGTH,
  type NameError,
} from './characterName';

interface Props {
  document: ScriptDocument;
  index: CompletionIndex;
  oldName: string;
  onBack(): void;
  onRenamed(): void;
}

const EXCERPT_WORD_COUNT = 6;

function getExcerpt(parsed: FountainDocument, mention: TextRange): string {
  const line = parsed.getLineAt(mention.from);
  const words = line.text.slice(mention.from - line.from).split(' ');
  const ellipsis = words.length > EXCERPT_WORD_COUNT ? '…' : '';
  return words.slice(0, EXCERPT_WORD_COUNT).join(' ') + ellipsis;
}

export function RenameForm({
  document,
  index,
  oldName,
  onBack,
  onRenamed,
}: Props): ReactElement {
  const { t } = useTranslation('tools');
  const applyCommand = useApplyCommand(document);
  const showUndoToast = useShowUndoToast(document);
  const parsed = index.document;
  const { cues, mentions } = useMemo(
    () => findNameOccurrences(parsed, oldName),
    [parsed, oldName],
  );
  const [input, setInput] = useState('');
  const [error, setError] = useState<NameError | null>(null);
  // Off by default: a name such as WILL is also an ordinary word.
  const [includesMentions, setIncludesMentions] = useState(false);
  // The sheet stays on screen while it closes, when the new name already exists.
  const [isRenamed, setIsRenamed] = useState(false);
  const isMerge =
    !isRenamed &&
    index.hasCharacter(input) &&
    getComparisonKey(input.trim()) !== getComparisonKey(oldName);

  function submitName(): void {
    const result = characterNameSchema.safeParse(input);
    if (!result.success) {
      setError(result.error.issues[0].message as NameError);
      return;
    }
    const occurrences = { cues, mentions: includesMentions ? mentions : [] };
    if (applyCommand(renameCharacter(parsed, occurrences, result.data))) {
      const newName = upperCaseLatin(result.data);
      setIsRenamed(true);
      showUndoToast(t('rename.renamed', { oldName, newName }));
      onRenamed();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('rename.newName')}
        value={input}
        error={error && t(`rename.errors.${error}`, { max: MAX_NAME_LENGTH })}
        hint={t('rename.cues', { count: cues.length })}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => {
          setInput(text);
          setError(null);
        }}
        onSubmitEditing={submitName}
      />
      {isMerge && (
        <Notice
          tone="warning"
          message={t('rename.merge', { name: upperCaseLatin(input.trim()) })}
        />
      )}
      {mentions.length > 0 && (
        <View style={styles.toggle}>
          <ToggleRow
            label={t('rename.mentions', { count: mentions.length })}
            description={t('rename.mentionExample', {
              text: getExcerpt(parsed, mentions[0]),
            })}
            value={includesMentions}
            onChange={setIncludesMentions}
          />
        </View>
      )}
      <Button
        label={t('rename.confirm')}
        isDisabled={isRenamed}
        onPress={submitName}
      />
      <Button
        label={t('rename.chooseAnother')}
        variant="plain"
        size="small"
        onPress={onBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginHorizontal: -space.lg },
});
