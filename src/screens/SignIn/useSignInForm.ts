import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isEmailAddress } from '../../account/credentials';
import { useDescribeError } from '../../account/errorMessages';
import { useAccount } from '../../account/hooks';
import { getErrorCode } from '../../api/errors';

interface FormError {
  field: 'email' | 'password' | 'form';
  message: string;
}

export interface SignInFormState {
  email: string;
  password: string;
  error: FormError | null;
  isSigningIn: boolean;
  isRequestingLink: boolean;
  isLinkSent: boolean;
  setEmail(email: string): void;
  setPassword(password: string): void;
  submitPassword(): void;
  requestLink(): void;
  returnToForm(): void;
}

export function useSignInForm(initialEmail = ''): SignInFormState {
  const { t } = useTranslation('account');
  const account = useAccount();
  const describeError = useDescribeError();
  const [email, setEmail] = useState(initialEmail);
  const [password, setPassword] = useState('');
  const [error, setError] = useState<FormError | null>(null);

  function showError(cause: unknown): void {
    switch (getErrorCode(cause)) {
      case 'invalid_request':
        return setError({ field: 'email', message: t('errors.emailInvalid') });
      case 'email_refused':
        return setError({ field: 'email', message: describeError(cause) });
      case 'wrong_password':
      case 'password_not_set':
      case 'password_too_short':
        return setError({ field: 'password', message: describeError(cause) });
      default:
        return setError({ field: 'form', message: describeError(cause) });
    }
  }

  const signIn = useMutation({
    mutationFn: () => account.signIn({ email: email.trim(), password }),
    networkMode: 'always',
    onError: showError,
  });
  const linkRequest = useMutation({
    mutationFn: () => account.requestMagicLink(email.trim()),
    networkMode: 'always',
    onError: showError,
  });

  function findEmailError(): FormError | null {
    if (isEmailAddress(email)) {
      return null;
    }
    const key = email.trim() ? 'errors.emailInvalid' : 'errors.emailRequired';
    return { field: 'email', message: t(key) };
  }

  function findPasswordError(): FormError | null {
    return password
      ? null
      : { field: 'password', message: t('errors.passwordRequired') };
  }

  function submit(validationError: FormError | null, send: () => void): void {
    if (signIn.isPending || linkRequest.isPending) {
      return;
    }
    account.resetMagicLink();
    linkRequest.reset();
    setError(validationError);
    if (!validationError) {
      Keyboard.dismiss();
      send();
    }
  }

  return {
    email,
    password,
    error,
    isSigningIn: signIn.isPending,
    isRequestingLink: linkRequest.isPending,
    isLinkSent: linkRequest.isSuccess,
    setEmail(text) {
      setEmail(text);
      setError(null);
    },
    setPassword(text) {
      setPassword(text);
      setError(null);
    },
    submitPassword: () =>
      submit(findEmailError() ?? findPasswordError(), signIn.mutate),
    requestLink: () => submit(findEmailError(), linkRequest.mutate),
    returnToForm: linkRequest.reset,
  };
}
