import type { PropsWithChildren } from 'react';

export interface ModalLayerProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}
