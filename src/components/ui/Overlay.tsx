import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayHost, useOverlayQueue } from './OverlayHost';

const animations = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  left: { animationIn: 'slideInLeft', animationOut: 'slideOutLeft' },
} as const;

const ENTER_DURATION_MS = 220;
const EXIT_DURATION_MS = 160;
const BACKDROP_OPACITY = 0.55;

export interface OverlayProps {
  isVisible: boolean;
  /** The writer tapped outside or pressed the system's back button. */
  onClose(): void;
  /** The overlay has left the screen. Move the focus or open a system sheet from here. */
  onHidden?(): void;
  children: ReactNode;
}

interface Props extends OverlayProps {
  placement: keyof typeof animations;
}

/** The only user of react-native-modal. To stack two overlays, render one inside the other. */
export function Overlay({
  isVisible,
  onClose,
  onHidden,
  placement,
  children,
}: Props): ReactElement | null {
  const id = useId();
  const { presentedId, enqueue, remove } = useOverlayQueue();
  const isPresented = presentedId === id;
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    if (isVisible) {
      enqueue(id);
    } else if (!isPresented) {
      remove(id);
    }
  }, [id, isVisible, isPresented, enqueue, remove]);

  useEffect(() => () => remove(id), [id, remove]);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      {...animations[isMotionReduced ? 'center' : placement]}
      isVisible={isVisible}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropOpacity={BACKDROP_OPACITY}
      deviceWidth={width}
      // An edge-to-edge Android window is taller than the reported height.
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      useNativeDriverForBackdrop
      onBackButtonPress={onClose}
      onModalHide={() => {
        remove(id);
        onHidden?.();
      }}
      style={styles.modal}
    >
      <OverlayHost>
        <Pressable
          accessible={false}
          focusable={false}
          testID="overlay-backdrop"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.content, styles[placement]]}
        >
          {children}
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center' },
  left: { flexDirection: 'row' },
});
