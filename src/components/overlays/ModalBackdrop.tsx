import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ModalBackdropProps {
  isVisible: boolean;
  /** Called for a tap outside the content and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

export function ModalBackdrop({ isVisible, onDismiss, children }: ModalBackdropProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onDismiss()}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} className="absolute inset-0 bg-scrim" />
      {children}
    </Modal>
  );
}
