import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../account/hooks';
import { Text } from '../../components/ui';
import { CheckMail } from '../SignIn/CheckMail';
import { SignInForm } from '../SignIn/SignInForm';
import { useSignInForm } from '../SignIn/useSignInForm';

export function SignInAgainForm(): ReactElement {
  const { t } = useTranslation('account');
  const { email } = useProfile();
  const form = useSignInForm(email);

  if (form.isLinkSent) {
    return <CheckMail email={email} onBack={form.returnToForm} />;
  }
  return (
    <>
      <Text color="mutedText">{t('expired.message')}</Text>
      <SignInForm form={form} isEmailEditable={false} />
    </>
  );
}
