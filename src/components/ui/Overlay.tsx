import {
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WindowContent, useOverlayQueue } from './OverlayHost';
import { useOverlayWindow } from './overlayWindow';

const animations = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  left: { animationIn: 'slideInLeft', animationOut: 'slideOutLeft' },
} as const;

const ENTER_DURATION_MS = 220;
const EXIT_DURATION_MS = 160;
const BACKDROP_OPACITY = 0.55;
/** iOS reports no dismissal for a modal that it never presented. */
export const DISMISSAL_TIMEOUT_MS = 500;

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

/** To stack two overlays, render one inside the other. */
export function Overlay({
  isVisible: isRequested,
  onHidden,
  ...modalProps
}: Props): ReactElement | null {
  const id = useId();
  const { presentedId, enqueue, remove, isOpen } = useOverlayWindow();
  const isPresented = presentedId === id;
  const isVisible = isRequested && isOpen;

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
    <OverlayModal
      {...modalProps}
      isVisible={isVisible}
      onHidden={() => {
        remove(id);
        onHidden?.();
      }}
    />
  );
}

/** The only user of react-native-modal. It is mounted once for each presentation. */
function OverlayModal({
  isVisible,
  onClose,
  onHidden,
  placement,
  children,
}: Required<Props>): ReactElement {
  const nestedQueue = useOverlayQueue();
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [hasEntered, setHasEntered] = useState(false);
  const [isDismissing, setIsDismissing] = useState(false);
  const handleDismissalTimeout = useEffectEvent(onHidden);

  useEffect(() => {
    if (isDismissing) {
      const timer = setTimeout(
        () => handleDismissalTimeout(),
        DISMISSAL_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isDismissing]);

  // UIKit dismisses asynchronously, after the exit animation, and refuses to
  // present another modal or a share sheet in the meantime.
  const hideHandlers =
    Platform.OS === 'ios'
      ? { onModalHide: () => setIsDismissing(true), onDismiss: onHidden }
      : { onModalHide: onHidden };

  return (
    <Modal
      {...animations[isMotionReduced ? 'center' : placement]}
      {...hideHandlers}
      // On iOS, dismissing a modal that presents another dismisses only the other.
      isVisible={isVisible || nestedQueue.presentedId !== undefined}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropOpacity={BACKDROP_OPACITY}
      // The default backdrop is a touchable, which is a screen reader stop with no label.
      customBackdrop={<View style={styles.backdrop} />}
      deviceWidth={width}
      // An edge-to-edge Android window is taller than the reported height.
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      useNativeDriverForBackdrop
      onBackButtonPress={onClose}
      onModalShow={() => setHasEntered(true)}
      style={styles.modal}
    >
      <WindowContent
        queue={nestedQueue}
        isOpen={isVisible}
        canShowKeyboard={hasEntered || Platform.OS !== 'android'}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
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
      </WindowContent>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: '#000000' },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center' },
  left: { flexDirection: 'row' },
});
