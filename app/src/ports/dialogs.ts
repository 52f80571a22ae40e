export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves with true if the user chooses `confirmLabel`. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  showAlert(message: string): void;
  /** For a few words that report success. */
  showToast(title: string): void;
}
