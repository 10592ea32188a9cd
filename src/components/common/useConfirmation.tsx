import { useState, type ReactElement } from 'react';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface ConfirmationOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

interface Confirmation {
  /** Null while closed. */
  dialog: ReactElement | null;
  openDialog: () => void;
}

/** A dialog that asks before a destructive action. */
export function useConfirmation({ onConfirm, ...dialogProps }: ConfirmationOptions): Confirmation {
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(): void {
    setIsOpen(false);
    onConfirm();
  }

  return {
    dialog: isOpen ? (
      <Dialog
        {...dialogProps}
        tone="danger"
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    ) : null,
    openDialog: () => setIsOpen(true),
  };
}
