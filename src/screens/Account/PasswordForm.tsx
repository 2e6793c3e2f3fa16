import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../account/credentials';
import { useDescribeError } from '../../account/errorMessages';
import { useAccount, useSignedInSession } from '../../account/hooks';
import { getErrorCode } from '../../api/errors';
import { useShowToast } from '../../components/toast';
import { Button, FieldError, Notice, Text } from '../../components/ui';
import { PasswordField } from '../SignIn/PasswordField';

export function PasswordForm(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'password' });
  const account = useAccount();
  const { profile, signInMethod } = useSignedInSession();
  const showToast = useShowToast();
  const describeError = useDescribeError();
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const needsCurrentPassword =
    profile.hasPassword && signInMethod === 'password';

  const change = useMutation({
    mutationFn: () =>
      account.changePassword({
        newPassword,
        currentPassword: currentPassword || null,
      }),
    networkMode: 'always',
    onSuccess() {
      account.setPrompt(null);
      showToast({ tone: 'success', message: t('saved') });
    },
  });
  const linkRequest = useMutation({
    mutationFn: () => account.requestMagicLink(profile.email),
    networkMode: 'always',
  });

  const errorCode = getErrorCode(change.error);
  const isCurrentWrong = errorCode === 'wrong_password';
  const isNewTooShort = errorCode === 'password_too_short';
  const formError =
    (isCurrentWrong || isNewTooShort ? null : change.error) ??
    linkRequest.error;

  function savePassword(): void {
    if (newPassword && !change.isPending) {
      linkRequest.reset();
      change.mutate();
    }
  }

  return (
    <>
      {needsCurrentPassword && (
        <PasswordField
          label={t('current')}
          value={currentPassword}
          error={isCurrentWrong ? t('wrongCurrent') : null}
          onChangeText={setCurrentPassword}
        />
      )}
      <PasswordField
        label={t('new')}
        value={newPassword}
        hint={t('hint', { minLength: MIN_PASSWORD_LENGTH })}
        error={isNewTooShort ? describeError(change.error) : null}
        autoComplete="new-password"
        returnKeyType="done"
        onChangeText={setNewPassword}
        onSubmitEditing={savePassword}
      />
      {formError && <FieldError message={describeError(formError)} />}
      <Button
        label={t('save')}
        isBusy={change.isPending}
        isDisabled={!newPassword}
        onPress={savePassword}
      />
      {profile.hasPassword && (
        <Text variant="footnote" color="mutedText" align="center">
          {t('changeNote')}
        </Text>
      )}
      {needsCurrentPassword &&
        (linkRequest.isSuccess ? (
          <Notice message={t('linkSent', { email: profile.email })} />
        ) : (
          <Button
            label={t('forgot')}
            variant="plain"
            isBusy={linkRequest.isPending}
            onPress={linkRequest.mutate}
          />
        ))}
    </>
  );
}
