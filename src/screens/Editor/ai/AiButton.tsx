import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssistant, useAssistantState } from '../../../ai/AssistantProvider';
import { Button, IconButton } from '../../../components/ui';

interface Props {
  /** Shows the icon alone. */
  isCompact?: boolean;
}

export function AiButton({ isCompact }: Props): ReactElement {
  const { t } = useTranslation('ai');
  const assistant = useAssistant();
  const isGenerating = useAssistantState(state => state.isGenerating);
  const buttonProps = {
    icon: Sparkles,
    isDisabled: isGenerating,
    onPress: () => assistant.openPanel(),
  };

  return isCompact ? (
    <IconButton {...buttonProps} color="accent" label={t('title')} />
  ) : (
    <Button
      {...buttonProps}
      variant="tinted"
      size="small"
      label={t('shortTitle')}
      accessibilityLabel={t('title')}
    />
  );
}
