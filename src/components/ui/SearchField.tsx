import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, cornerRadius, space, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface Props extends TextInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  style,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.frame, { backgroundColor: colors.field }, style]}>
      <Search size={18} color={colors.mutedText} />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          color="mutedText"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    borderRadius: cornerRadius.md,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
