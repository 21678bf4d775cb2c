import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from './toast';

interface ModalBackdropProps {
  isVisible: boolean;
  /** Called for a tap outside the content and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A native modal covers every screen, so it hides while another screen, such as a driver's offer, has the focus. */
export function ModalBackdrop({ isVisible, onDismiss, children }: ModalBackdropProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isShown = useIsFocused() && isVisible;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isShown}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onDismiss()}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} className="absolute inset-0 bg-scrim" />
      {children}
      {isShown && <ToastHost />}
    </Modal>
  );
}
