import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StateMessage } from '../components/ui';

interface Props {
  onRetry(): void;
}

export function ReadFailure({ onRetry }: Props): ReactElement {
  const { t } = useTranslation(['storage', 'common']);
  return (
    <StateMessage
      icon={HardDrive}
      tone="danger"
      title={t('failed.title')}
      message={t('failed.message')}
    >
      <Button label={t('common:tryAgain')} onPress={onRetry} />
    </StateMessage>
  );
}
