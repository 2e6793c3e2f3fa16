import Eraser from 'lucide-react-native/icons/eraser';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmDialog, Row, RowGroup } from '../../components/ui';
import { usePhoneticService } from '../../phonetic/PhoneticProvider';

export function LearnedWords(): ReactElement {
  const { t } = useTranslation('languages');
  const service = usePhoneticService();
  const count = useStore(service.choices, choices => choices.size);
  const [isConfirming, setIsConfirming] = useState(false);

  function forgetChoices(): void {
    service.forgetChoices();
    setIsConfirming(false);
  }

  return (
    <>
      <RowGroup title={t('choices.title')}>
        {count === 0 ? (
          <Row
            icon={Lightbulb}
            label={t('choices.none')}
            description={t('choices.noneNote')}
          />
        ) : (
          <Row
            icon={Eraser}
            label={t('choices.forget')}
            description={t('choices.count', { count })}
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('choices.confirmTitle')}
        message={t('choices.confirmMessage')}
        confirmLabel={t('choices.confirm')}
        isDestructive
        onConfirm={forgetChoices}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
