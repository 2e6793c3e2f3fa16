import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../account/hooks';
import { ConfirmDialog, Notice, Row } from '../../components/ui';
import { useSync } from '../../sync/hooks';
import { useSignOut } from './useSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const { tier } = useProfile();
  const { hasUnsyncedChanges } = useSync();
  const signOut = useSignOut();
  const [isVisible, setIsVisible] = useState(false);
  const [situation, setSituation] = useState<'synced' | 'local' | 'unsynced'>(
    'synced',
  );

  function openDialog(): void {
    const unsyncedSituation = tier === 'pro' ? 'unsynced' : 'local';
    setSituation(hasUnsyncedChanges() ? unsyncedSituation : 'synced');
    signOut.reset();
    setIsVisible(true);
  }

  return (
    <>
      <Row
        icon={LogOut}
        label={t('action')}
        isDestructive
        onPress={openDialog}
      />
      <ConfirmDialog
        title={t(`${situation}.title`)}
        message={t(`${situation}.message`)}
        confirmLabel={t(situation === 'unsynced' ? 'anyway' : 'action')}
        isDestructive
        isBusy={signOut.isPending}
        isVisible={isVisible}
        onConfirm={signOut.mutate}
        onClose={() => setIsVisible(false)}
      >
        {signOut.isError && <Notice tone="error" message={t('saveFailed')} />}
      </ConfirmDialog>
    </>
  );
}
