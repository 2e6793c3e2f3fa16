import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountProvider } from './account/AccountProvider';
import { CrashMessage } from './components/CrashMessage';
import { ToastProvider } from './components/toast';
import { OverlayHost } from './components/ui/OverlayHost';
import { createI18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { PlatformContext, type Platform } from './platform';
import { SettingsProvider } from './settings';
import { ThemeProvider } from './theme/ThemeProvider';

interface Props {
  platform: Platform;
}

export function App({ platform }: Props): ReactElement {
  const [i18n] = useState(createI18n);
  const [queryClient] = useState(() => new QueryClient());

  return (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <SettingsProvider>
                  <ThemeProvider>
                    <ErrorBoundary FallbackComponent={CrashMessage}>
                      <ToastProvider>
                        <OverlayHost>
                          <AccountProvider>
                            <RootNavigator />
                          </AccountProvider>
                        </OverlayHost>
                      </ToastProvider>
                    </ErrorBoundary>
                  </ThemeProvider>
                </SettingsProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </PlatformContext>
  );
}
