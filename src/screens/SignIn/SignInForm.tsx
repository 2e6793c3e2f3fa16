import Mail from 'lucide-react-native/icons/mail';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button, FieldError, TextField } from '../../components/ui';
import { space } from '../../theme';
import { PasswordField } from './PasswordField';
import type { SignInFormState } from './useSignInForm';

interface Props {
  form: SignInFormState;
  isEmailEditable?: boolean;
}

export function SignInForm({
  form,
  isEmailEditable = true,
}: Props): ReactElement {
  const { t } = useTranslation('account');
  const passwordInput = useRef<TextInput>(null);
  const { error } = form;

  return (
    <View style={styles.form}>
      <TextField
        label={t('signIn.email')}
        value={form.email}
        error={error?.field === 'email' ? error.message : null}
        readOnly={!isEmailEditable}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={form.setEmail}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label={t('signIn.password')}
        value={form.password}
        error={error?.field === 'password' ? error.message : null}
        returnKeyType="go"
        onChangeText={form.setPassword}
        onSubmitEditing={form.submitPassword}
      />
      {error?.field === 'form' && <FieldError message={error.message} />}
      <Button
        label={t('signIn.submit')}
        isBusy={form.isSigningIn}
        onPress={form.submitPassword}
        style={styles.submit}
      />
      <Button
        label={t('signIn.requestLink')}
        variant="secondary"
        icon={Mail}
        isBusy={form.isRequestingLink}
        onPress={form.requestLink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  submit: { marginTop: space.md },
});
