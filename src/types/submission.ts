export type Question = {
  question: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
};

/** What a form's frame needs in order to save it. */
export type Submission = {
  submit(): void;
  busy?: boolean;
  /** The last failure, already worded. */
  error?: string;
  /** True while the form holds typing that is neither saved nor being saved. */
  unsaved: boolean;
  /** Saving now replaces someone else's change, which `error` shows. */
  overwrites?: boolean;
  /** What the user must confirm before the form is saved. */
  question?: Question;
};
