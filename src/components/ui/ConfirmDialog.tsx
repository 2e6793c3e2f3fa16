import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { cornerRadius, space, useTheme } from '../../theme';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface Props extends Omit<OverlayProps, 'children'> {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isBusy,
  children,
  ...overlayProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Overlay {...overlayProps} placement="center">
      <View
        style={[
          styles.dialog,
          { backgroundColor: colors.card, borderColor: colors.divider },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="headline" weight="700">
            {title}
          </Text>
          <Text color="mutedText" style={styles.message}>
            {message}
          </Text>
          {children}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={overlayProps.onClose}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: cornerRadius.xl,
  },
  content: { gap: space.sm, padding: space.xl },
  message: { marginBottom: space.md },
});
