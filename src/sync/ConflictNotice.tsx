import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice } from '../components/ui';
import { useScriptField } from '../storage/hooks';
import { space } from '../theme';

interface Props {
  scriptId: string;
}

/** Leads from the editor to the Conflict screen, without blocking the writer. */
export function ConflictNotice({ scriptId }: Props): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  if (useScriptField(scriptId, 'syncState') !== 'conflict') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('notice.message')}
      style={styles.notice}
      action={
        <Button
          label={t('notice.resolve')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Conflict', { scriptId })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: 0,
    paddingVertical: 0,
    paddingStart: space.lg,
    paddingEnd: 0,
  },
});
