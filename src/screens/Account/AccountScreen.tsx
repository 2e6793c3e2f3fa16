import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  useAccount,
  useRefreshProfile,
  useSignedInSession,
} from '../../account/hooks';
import { Notice, Row, RowGroup, Screen } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { useExportAllScripts } from '../../transfer/useExportAllScripts';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { SyncRow } from './SyncRow';
import { WritingRows } from './WritingRows';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const account = useAccount();
  const { profile, isExpired } = useSignedInSession();
  const isOnline = useIsOnline();
  const refreshProfile = useRefreshProfile();
  const { exportAllScripts, isExporting } = useExportAllScripts();
  const openPlans = (): void => navigation.navigate('Upgrade');

  useEffect(() => {
    void refreshProfile();
  }, [refreshProfile]);

  return (
    <Screen title={t('screen.title')}>
      {!isOnline && (
        <Notice tone="warning" icon={WifiOff} message={t('screen.offline')} />
      )}
      {isOnline && isExpired && <ExpiredSessionNotice />}
      <ProfileCard onOpenPlans={openPlans} />
      <RowGroup title={t('screen.sync')}>
        <SyncRow onOpenPlans={openPlans} />
      </RowGroup>
      <WritingRows />
      <RowGroup title={t('screen.general')}>
        <Row
          icon={KeyRound}
          label={t(profile.hasPassword ? 'password.change' : 'password.set')}
          description={profile.hasPassword ? undefined : t('password.notSet')}
          onPress={() =>
            account.setPrompt({ type: isExpired ? 'signInAgain' : 'password' })
          }
        />
        <Row
          icon={Archive}
          label={t('screen.exportAll')}
          description={t('screen.exportAllDescription')}
          trailing={
            isExporting ? <ActivityIndicator color={colors.accent} /> : null
          }
          onPress={exportAllScripts}
        />
        <Row
          icon={Scale}
          label={t('licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}
