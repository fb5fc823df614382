export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves to `false` when the dialog is cancelled or dismissed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}
