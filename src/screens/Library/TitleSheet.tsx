import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../components/ui';
import { MAX_TITLE_LENGTH, titleSchema } from '../../storage/limits';

interface Props {
  heading: string;
  label: string;
  hint?: string;
  initialValue: string;
  emptyMessage: string;
  isVisible: boolean;
  onSubmit(title: string): void;
  onClose(): void;
}

/** Asks for one line that follows the rules of a title. A draft outlives closing. */
export function TitleSheet({
  heading,
  label,
  hint,
  initialValue,
  emptyMessage,
  isVisible,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const [draft, setDraft] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = draft ?? initialValue;
  const { data: title, error } = titleSchema.safeParse(value);
  const errorMessage =
    error?.issues[0].message === 'titleEmpty'
      ? isSubmitted && emptyMessage
      : error && t('titleTooLong', { max: MAX_TITLE_LENGTH });

  function submitTitle(): void {
    setIsSubmitted(true);
    if (title !== undefined && isVisible) {
      onSubmit(title);
      onClose();
    }
  }

  function resetSubmittedDraft(): void {
    if (isSubmitted && title !== undefined) {
      setDraft(null);
    }
    setIsSubmitted(false);
  }

  return (
    <Sheet
      title={heading}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={resetSubmittedDraft}
      footer={<Button label={t('common:save')} onPress={submitTitle} />}
    >
      <TextField
        label={label}
        hint={hint}
        value={value}
        error={errorMessage || null}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setDraft}
        onSubmitEditing={submitTitle}
      />
    </Sheet>
  );
}
