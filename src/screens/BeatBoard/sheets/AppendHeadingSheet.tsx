import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appendHeading } from '../../../beats/appendHeading';
import { getHeadingKind } from '../../../beats/HeadingIndex';
import { Button, Sheet, Text, TextField } from '../../../components/ui';
import { upperCaseLatin } from '../../../text/letterCase';
import { useApplyCommand } from '../../../tools/useApplyCommand';
import { useBoardSession } from '../BoardSession';
import { useBeatActions } from '../useBeatActions';
import type { BeatSheetProps } from './types';

/** Offers to give an unlinked card a heading at the end of the script. */
export function AppendHeadingSheet({
  beat,
  isVisible,
  onClose,
}: BeatSheetProps): ReactElement {
  const { t } = useTranslation('beats');
  const { board, document, script, headings, interaction } = useBoardSession();
  const { openHeading } = useBeatActions();
  const applyCommand = useApplyCommand(document);
  const headingKind = getHeadingKind(beat.kind);
  const isScene = headingKind === 'scene';
  const [title, setTitle] = useState(
    isScene ? upperCaseLatin(beat.title) : beat.title,
  );
  const [refusedTitle, setRefusedTitle] = useState<string>();
  const nextActionRef = useRef<() => void>(undefined);

  function closeThenRun(action: () => void): void {
    nextActionRef.current = action;
    onClose();
  }

  function addHeading(): void {
    const insertion = appendHeading(script, beat.kind, title);
    if (!insertion) {
      setRefusedTitle(title);
    } else if (isVisible && applyCommand(insertion.changes)) {
      board.updateBeat(beat.id, insertion.heading.anchor);
      closeThenRun(() => openHeading(insertion.heading));
    }
  }

  return (
    <Sheet
      title={t('append.title')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => nextActionRef.current?.()}
      footer={
        <>
          <Button label={t('append.confirm')} onPress={addHeading} />
          {headings.listHeadings(beat.kind).length > 0 && (
            <Button
              label={t('append.link')}
              variant="secondary"
              onPress={() =>
                closeThenRun(() =>
                  interaction.getState().openSheet('link', beat),
                )
              }
            />
          )}
        </>
      }
    >
      <Text color="mutedText">{t(`append.message.${headingKind}`)}</Text>
      <TextField
        label={t(`append.label.${headingKind}`)}
        value={title}
        error={title === refusedTitle ? t('append.invalid') : null}
        autoCapitalize={isScene ? 'characters' : 'sentences'}
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={addHeading}
      />
    </Sheet>
  );
}
