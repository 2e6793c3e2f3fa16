import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { textStyles, useTheme } from '../../theme';
import { useOverlayWindow } from './overlayWindow';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A text input in the theme's colours, with no frame. */
export function TextInput({
  ref,
  autoFocus = false,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);
  const { canShowKeyboard } = useOverlayWindow();
  const shouldFocus = autoFocus && canShowKeyboard;

  useImperativeHandle(ref, () => inputRef.current as NativeTextInput, []);

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={shouldFocus}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.mutedText}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, fontSize: textStyles.body.fontSize },
});
