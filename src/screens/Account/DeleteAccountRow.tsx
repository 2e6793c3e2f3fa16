import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../../account/errorMessages';
import { useAccount, useProfile } from '../../account/hooks';
import { useShowToast } from '../../components/toast';
import {
  Button,
  ConfirmDialog,
  Notice,
  Row,
  Sheet,
  Text,
} from '../../components/ui';
import { useScripts } from '../../storage/hooks';
import { useStorage } from '../../storage/StorageProvider';
import { useExportAllScripts } from '../../transfer/useExportAllScripts';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const account = useAccount();
  const profile = useProfile();
  const storage = useStorage();
  const hasScripts = useScripts().length > 0;
  const showToast = useShowToast();
  const describeError = useDescribeError();
  const { exportAllScripts, isExporting } = useExportAllScripts();
  const [step, setStep] = useState<'closed' | 'explain' | 'confirm'>('closed');

  const deletion = useMutation({
    mutationFn: () =>
      account.deleteAccount(profile.id, () => storage.deleteAllData()),
    networkMode: 'always',
    onSuccess: () => showToast({ tone: 'success', message: t('done') }),
  });

  function askForConfirmation(): void {
    deletion.reset();
    setStep('confirm');
  }

  return (
    <>
      <Row
        icon={UserX}
        label={t('action')}
        isDestructive
        onPress={() => setStep('explain')}
      />
      <Sheet
        title={t('action')}
        isVisible={step === 'explain'}
        onClose={() => setStep('closed')}
      >
        <Text>{t('message', { email: profile.email })}</Text>
        {profile.tier === 'pro' && (
          <Notice tone="warning" message={t('subscription')} />
        )}
        {hasScripts && (
          <Button
            label={t('exportFirst')}
            icon={Archive}
            isBusy={isExporting}
            onPress={exportAllScripts}
          />
        )}
        <Button
          label={t('continue')}
          variant="danger"
          isDisabled={isExporting}
          onPress={askForConfirmation}
        />
      </Sheet>
      <ConfirmDialog
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        isDestructive
        isBusy={deletion.isPending}
        isVisible={step === 'confirm'}
        onConfirm={deletion.mutate}
        onClose={() => !deletion.isPending && setStep('closed')}
      >
        {deletion.isError && (
          <Notice tone="error" message={describeError(deletion.error)} />
        )}
      </ConfirmDialog>
    </>
  );
}
