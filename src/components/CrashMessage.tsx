import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform';
import { Button, Screen, StateMessage } from './ui';

/** The fallback of an error boundary. */
export function CrashMessage({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const details = (error instanceof Error && error.stack) || String(error);

  return (
    <Screen>
      <StateMessage
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.reopen')} onPress={resetErrorBoundary} />
        <Button
          label={t('crash.copyDetails')}
          variant="plain"
          onPress={() => clipboard.copyText(details)}
        />
      </StateMessage>
    </Screen>
  );
}
