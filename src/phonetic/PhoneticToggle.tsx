import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowToast } from '../components/toast';
import { Text, Touchable } from '../components/ui';
import { useEditor, useEditorState } from '../editor/EditorContext';
import { MIN_TOUCH_SIZE, cornerRadius, useTheme } from '../theme';
import { LANGUAGES } from '../transliteration/languages';
import { usePhoneticService, usePhoneticSettings } from './PhoneticProvider';
import { isSpokenElement } from './protocol';

/**
 * A tap switches between Latin and the current language, and a long press goes
 * to the next language. It is absent until a language is turned on.
 */
export function PhoneticToggle(): ReactElement | null {
  const { t } = useTranslation('languages');
  const { colors } = useTheme();
  const editor = useEditor();
  const showToast = useShowToast();
  const { settings } = usePhoneticService();
  const { languages, currentLanguage, isActive, scope } = usePhoneticSettings();
  const isInDialogue = useEditorState(state => isSpokenElement(state.element));
  if (currentLanguage === null) {
    return null;
  }

  const isInScope = scope === 'everything' || isInDialogue;
  const isConverting = isActive && isInScope;
  const languageName = t(`names.${currentLanguage}`);
  const nextLanguage =
    languages[(languages.indexOf(currentLanguage) + 1) % languages.length];

  function toggleTyping(): void {
    settings.setState({ isActive: !isActive });
    editor.focus();
    if (!isActive && !isInScope) {
      showToast({
        message: t('toggle.dialogueOnly', { language: languageName }),
        action: {
          label: t('toggle.useEverywhere'),
          onPress: () => settings.setState({ scope: 'everything' }),
        },
      });
    }
  }

  function selectNextLanguage(): void {
    settings.setState({ currentLanguage: nextLanguage, isActive: true });
    editor.focus();
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isActive}
      aria-label={t('toggle.label', { language: languageName })}
      accessibilityHint={languages.length > 1 ? t('toggle.hint') : undefined}
      onPress={toggleTyping}
      onLongPress={selectNextLanguage}
      style={styles.target}
    >
      <View
        style={[
          styles.key,
          { borderColor: isActive ? colors.accent : colors.mutedText },
          isConverting && { backgroundColor: colors.accent },
        ]}
      >
        <Text
          weight="700"
          color={isConverting ? 'onAccent' : isActive ? 'accent' : 'mutedText'}
          maxFontSizeMultiplier={1.3}
        >
          {isActive ? LANGUAGES[currentLanguage].firstLetter : 'A'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  key: {
    minWidth: 32,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: cornerRadius.sm,
  },
});
