import { Modal } from 'react-native';

import type { ModalLayerProps } from './modal-layer-props';

export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
