import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, ProgressBar, Text } from '../../components/ui';
import type { ExportFormat } from '../../formats/types';
import { space } from '../../theme';
import type { ShareState } from '../../transfer/useShareScript';

const MAX_LISTED_CHARACTERS = 12;

interface Props {
  format: ExportFormat;
  state: ShareState;
  missingCharacters: readonly string[];
  onShare(): void;
  onCancel(): void;
}

function listCharacters(characters: readonly string[]): string {
  const list = characters.slice(0, MAX_LISTED_CHARACTERS).join(' ');
  return characters.length > MAX_LISTED_CHARACTERS ? `${list} …` : list;
}

/** Notices sit above the share button, so that they are seen before sharing. */
export function ExportFooter({
  format,
  state,
  missingCharacters,
  onShare,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const formatName = t(`export.formats.${format}`);

  if (state.status === 'exporting') {
    const label = t('export.preparing', { format: formatName });
    return (
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          <Text variant="footnote" weight="600" aria-live="polite">
            {label}
          </Text>
          <ProgressBar label={label} fraction={state.fraction} />
        </View>
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={onCancel}
        />
      </View>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Notice
          tone="error"
          title={t('export.failed.title')}
          message={t('export.failed.message')}
        />
      )}
      {state.status !== 'failed' && missingCharacters.length > 0 && (
        <Notice
          tone="warning"
          title={t('export.missingCharacters.title', {
            count: missingCharacters.length,
          })}
          message={t('export.missingCharacters.message', {
            characters: listCharacters(missingCharacters),
          })}
        />
      )}
      <Button
        icon={Share}
        label={t('export.share', { format: formatName })}
        isBusy={state.status === 'sharing'}
        onPress={onShare}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  progress: { flex: 1, gap: space.sm },
});
