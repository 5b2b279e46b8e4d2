import { create } from 'zustand';

import { Dialog } from './Dialog';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ request?: ConfirmationRequest }>(() => ({}));

/** Shows a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...options, resolve } }),
  );
}

export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;
  const { confirmLabel, isDestructive = true, resolve, ...dialogProps } = request;

  function closeDialog(isConfirmed: boolean) {
    useConfirmationStore.setState({ request: undefined });
    resolve(isConfirmed);
  }

  return (
    <Dialog
      {...dialogProps}
      confirmButton={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        onPress: () => closeDialog(true),
      }}
      onClose={() => closeDialog(false)}
    />
  );
}
