import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, space, useTheme } from '../../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.field;

  return (
    <View style={styles.container}>
      <Text aria-hidden variant="footnote" color="mutedText" weight="600">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.field,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="footnote" color="mutedText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: cornerRadius.md,
  },
  input: {
    flex: 1,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
