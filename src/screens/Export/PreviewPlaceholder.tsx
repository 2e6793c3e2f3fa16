import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Spinner, Text } from '../../components/ui';
import { space } from '../../theme';

interface Props {
  hasFailed: boolean;
  onRetry(): void;
}

/** Stands in for a preview that is loading or has failed. */
export function PreviewPlaceholder({
  hasFailed,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  return (
    <Card style={styles.card}>
      {hasFailed ? (
        <>
          <Text color="mutedText" align="center">
            {t('export.previewFailed')}
          </Text>
          <Button
            variant="tinted"
            size="small"
            label={t('common:tryAgain')}
            onPress={onRetry}
          />
        </>
      ) : (
        <Spinner message={t('export.previewLoading')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    marginVertical: space.sm,
  },
});
