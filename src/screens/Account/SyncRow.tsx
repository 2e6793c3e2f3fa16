import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAccount, useSignedInSession } from '../../account/hooks';
import { Row } from '../../components/ui';
import { useSync } from '../../sync/hooks';
import { useTheme } from '../../theme';

interface Props {
  onOpenPlans(): void;
}

export function SyncRow({ onOpenPlans }: Props): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const account = useAccount();
  const { profile, isExpired } = useSignedInSession();
  const { status, statusText, syncNow } = useSync();
  const sharedProps = { icon: RefreshCw, label: t('screen.syncNow') };

  if (profile.tier === 'free') {
    return (
      <Row
        {...sharedProps}
        description={t('screen.syncLocked')}
        trailing={<Lock size={18} color={colors.mutedText} />}
        onPress={onOpenPlans}
      />
    );
  }
  if (isExpired) {
    return (
      <Row
        {...sharedProps}
        description={t('screen.syncExpired')}
        onPress={() => account.setPrompt({ type: 'signInAgain' })}
      />
    );
  }
  return (
    <Row
      {...sharedProps}
      description={statusText}
      trailing={
        status === 'syncing' ? (
          <ActivityIndicator color={colors.accent} />
        ) : null
      }
      onPress={syncNow}
    />
  );
}
