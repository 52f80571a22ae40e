import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A modal that is hidden while its screen lacks the focus. It would otherwise cover the screen that a link or push opens. */
export function ScreenModal(props: Pick<ModalProps, 'transparent' | 'onRequestClose' | 'children'>): ReactNode {
  return (
    <Modal {...props} visible={useIsFocused()} statusBarTranslucent navigationBarTranslucent animationType="fade" />
  );
}
