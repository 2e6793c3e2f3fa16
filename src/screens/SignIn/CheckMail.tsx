import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDescribeError } from '../../account/errorMessages';
import { useAccount } from '../../account/hooks';
import { Button, Notice, StateMessage } from '../../components/ui';

const RESEND_DELAY_MS = 30_000;

interface Props {
  email: string;
  onBack(): void;
}

export function CheckMail({ email, onBack }: Props): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();
  const describeError = useDescribeError();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const elapsedMs = Math.max(0, now - sentAt);
  const seconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000);

  // Timers pause while the writer is in the mail app, so the countdown reads the clock.
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const resend = useMutation({
    mutationFn: () => account.requestMagicLink(email),
    networkMode: 'always',
    onMutate: () => account.resetMagicLink(),
    onSuccess: () => setSentAt(Date.now()),
  });

  return (
    <StateMessage
      icon={MailCheck}
      title={t('checkMail.title')}
      message={t('checkMail.message', { email })}
    >
      {resend.isSuccess && (
        <Notice message={t('checkMail.resent')} style={styles.control} />
      )}
      {resend.isError && (
        <Notice
          tone="error"
          message={describeError(resend.error)}
          style={styles.control}
        />
      )}
      <Button
        label={
          seconds > 0
            ? t('checkMail.resendIn', { seconds })
            : t('checkMail.resend')
        }
        variant="secondary"
        isBusy={resend.isPending}
        isDisabled={seconds > 0}
        onPress={resend.mutate}
        style={styles.control}
      />
      <Button label={t('checkMail.back')} variant="plain" onPress={onBack} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  control: { width: 280, maxWidth: '100%' },
});
