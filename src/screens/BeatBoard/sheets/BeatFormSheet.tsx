import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { type Anchor, type Beat, BEAT_KINDS } from '../../../beats/beat';
import { getCardTitle } from '../../../beats/generateBeats';
import { getHeadingKind } from '../../../beats/HeadingIndex';
import {
  Button,
  ConfirmDialog,
  Row,
  SegmentedControl,
  Sheet,
  TextField,
} from '../../../components/ui';
import { space } from '../../../theme';
import { useBoardSession } from '../BoardSession';
import { ColorPicker } from './ColorPicker';
import { HeadingPicker } from './HeadingPicker';
import type { SheetProps } from './types';
import { useBeatForm } from './useBeatForm';

interface Props extends SheetProps {
  /** Null for a new card. */
  beat: Beat | null;
}

export function BeatFormSheet({
  beat,
  isVisible,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['beats', 'common']);
  const { headings } = useBoardSession();
  const form = useBeatForm(beat);
  const { draft, updateDraft } = form;
  const [isPicking, setIsPicking] = useState(false);
  const [discardStage, setDiscardStage] = useState<'asked' | 'confirmed'>();
  const { status } = headings.resolveLink(draft);
  const headingKind = getHeadingKind(draft.kind);

  function submitForm(): void {
    if (isVisible && form.saveDraft()) {
      onClose();
    }
  }

  function selectAnchor(anchor: Anchor): void {
    const heading = headings.findHeading({ ...draft, ...anchor });
    const isUntitled = heading !== null && draft.title.trim() === '';
    updateDraft({
      ...anchor,
      ...(isUntitled && { title: getCardTitle(heading) }),
    });
  }

  return (
    <Sheet
      title={t(beat ? 'form.editTitle' : 'form.addTitle')}
      isVisible={isVisible}
      onClose={form.isDirty ? () => setDiscardStage('asked') : onClose}
      footer={
        <Button
          label={t(beat ? 'common:save' : 'form.add')}
          onPress={submitForm}
        />
      }
    >
      <SegmentedControl
        label={t('form.kind')}
        options={BEAT_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={draft.kind}
        onChange={form.setKind}
      />
      <TextField
        label={t('form.title')}
        value={draft.title}
        error={form.titleError}
        autoFocus={!beat}
        returnKeyType="done"
        onChangeText={title => updateDraft({ title })}
      />
      <TextField
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        value={draft.note}
        error={form.noteError}
        multiline
        style={styles.note}
        onChangeText={note => updateDraft({ note })}
      />
      <ColorPicker
        value={draft.color}
        onChange={color => updateDraft({ color })}
      />
      <View style={styles.link}>
        <Row
          icon={status === 'broken' ? Unlink : Link}
          label={t(`picker.title.${headingKind}`)}
          description={
            status === 'linked'
              ? (draft.sceneAnchor ?? '')
              : t(`card.${status}`)
          }
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
        />
        <HeadingPicker
          content={draft}
          isVisible={isPicking}
          onSelect={selectAnchor}
          onClose={() => setIsPicking(false)}
        />
        <ConfirmDialog
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          isDestructive
          isVisible={discardStage === 'asked'}
          onConfirm={() => setDiscardStage('confirmed')}
          onClose={() => setDiscardStage(undefined)}
          onHidden={() => discardStage === 'confirmed' && onClose()}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { maxHeight: 160 },
  link: { marginHorizontal: -space.lg },
});
