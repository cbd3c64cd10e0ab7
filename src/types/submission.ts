/** What a form's frame needs in order to send it to the server. */
export type Submission = {
  submit(): void;
  busy: boolean;
  /** The last failure, already worded. */
  error: string | undefined;
  /** True while the form holds typing that is neither saved nor being saved. */
  unsaved: boolean;
};
