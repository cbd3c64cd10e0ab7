/** What a form's frame needs in order to save it. */
export type Submission = {
  submit(): void;
  busy?: boolean;
  /** The last failure, already worded. */
  error?: string;
  /** True while the form holds typing that is neither saved nor being saved. */
  unsaved: boolean;
};
