import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSession } from '../account/hooks';
import { BeatsProvider } from '../beats/BeatsProvider';
import { BillingProvider } from '../billing/BillingProvider';
import { CrashMessage } from '../components/CrashMessage';
import { MemosProvider } from '../memos/MemosProvider';
import { PagesProvider } from '../pages/PagesProvider';
import { PhoneticProvider } from '../phonetic/PhoneticProvider';
import { AccountPrompts } from '../screens/Account/AccountPrompts';
import { StorageProvider } from '../storage/StorageProvider';
import { SyncProvider } from '../sync/SyncProvider';
import { useTheme } from '../theme';
import { SignedInStack, SignedOutStack } from './stacks';

/** Catches a screen's error below the profile's services, so that pending saves still finish. */
function Navigation({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <ErrorBoundary FallbackComponent={CrashMessage}>
      <NavigationContainer theme={theme}>{children}</NavigationContainer>
    </ErrorBoundary>
  );
}

export function RootNavigator(): ReactElement | null {
  const session = useSession();

  if (session.status === 'restoring') {
    return null;
  }
  if (session.status !== 'signedIn') {
    return (
      <Navigation>
        <SignedOutStack />
      </Navigation>
    );
  }
  // The key discards every service and screen when another profile signs in.
  return (
    <StorageProvider key={session.profile.id} profileId={session.storageId}>
      <BillingProvider>
        <SyncProvider>
          <PagesProvider>
            <PhoneticProvider>
              <MemosProvider>
                <BeatsProvider>
                  <Navigation>
                    <SignedInStack />
                  </Navigation>
                  <AccountPrompts />
                </BeatsProvider>
              </MemosProvider>
            </PhoneticProvider>
          </PagesProvider>
        </SyncProvider>
      </BillingProvider>
    </StorageProvider>
  );
}
