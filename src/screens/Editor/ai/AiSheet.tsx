import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssistant, useAssistantState } from '../../../ai/AssistantProvider';
import { Sheet } from '../../../components/ui';
import type { ScriptDocument } from '../../../storage/types';
import { AiForm } from './AiForm';

interface Props {
  document: ScriptDocument;
}

export function AiSheet({ document }: Props): ReactElement {
  const { t } = useTranslation('ai');
  const assistant = useAssistant();
  const isOpen = useAssistantState(state => state.isPanelOpen);

  return (
    <Sheet
      title={t('title')}
      icon={Sparkles}
      isVisible={isOpen}
      isScrollable={false}
      onClose={() => assistant.closePanel()}
    >
      <AiForm document={document} />
    </Sheet>
  );
}
