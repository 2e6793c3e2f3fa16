import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../account/hooks';
import { Screen, Spinner, Text } from '../../components/ui';
import { cornerRadius, scriptFonts, space, useTheme } from '../../theme';
import { CheckMail } from './CheckMail';
import { MagicLinkFailure } from './MagicLinkFailure';
import { SignInForm } from './SignInForm';
import { useSignInForm } from './useSignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const form = useSignInForm();
  const magicLink = useStore(useAccount().store, state => state.magicLink);

  if (magicLink.status === 'verifying') {
    return (
      <Screen>
        <Spinner message={t('signIn.verifying')} />
      </Screen>
    );
  }
  if (form.isLinkSent && magicLink.status !== 'failed') {
    return (
      <Screen>
        <CheckMail email={form.email.trim()} onBack={form.returnToForm} />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.content}>
        <View
          aria-hidden
          style={[styles.logo, { backgroundColor: colors.accent }]}
        >
          <Text allowFontScaling={false} color="onAccent" style={styles.mark}>
            S.
          </Text>
        </View>
        <View style={styles.heading}>
          <Text role="heading" variant="largeTitle">
            {t('signIn.appName')}
          </Text>
          <Text color="mutedText" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
        </View>
        <MagicLinkFailure />
        <SignInForm form={form} />
        <Text variant="footnote" color="mutedText" align="center">
          {t('signIn.newHere')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 420,
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.sm,
  },
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.lg,
  },
  mark: { fontFamily: scriptFonts.bold, fontSize: 30, lineHeight: 38 },
  heading: { gap: space.sm, marginBottom: space.lg },
  tagline: { fontFamily: scriptFonts.regular, fontSize: 16, lineHeight: 22 },
});
