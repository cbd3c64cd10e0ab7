import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Submission } from "../../types/submission";
import { Button } from "../button/Button";
import { ConfirmDialog } from "../confirm-dialog/ConfirmDialog";
import { Notice } from "../notice/Notice";
import { Sheet } from "../sheet/Sheet";

type Props = Submission & {
  title: string;
  submitLabel?: string;
  onClose(): void;
  children: ReactNode;
};

/** A sheet of fields, which asks before it closes on unsaved typing. */
export const FormSheet = ({
  title,
  submitLabel,
  onClose,
  submit,
  busy,
  error,
  unsaved,
  overwrites,
  question,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  // The question takes the sheet's place, since a swipe has already slid the sheet off the screen.
  return asking ? (
    <ConfirmDialog
      question={t("common.leaveUnsaved")}
      confirmLabel={t("common.leave")}
      onConfirm={onClose}
      onCancel={() => setAsking(false)}
    />
  ) : (
    <Sheet title={title} busy={busy} onClose={unsaved ? () => setAsking(true) : onClose}>
      {children}
      <Notice message={error} />
      <Button
        label={submitLabel ?? t(overwrites ? "common.saveAnyway" : "common.save")}
        busy={busy}
        onPress={submit}
      />
      {question && <ConfirmDialog {...question} />}
    </Sheet>
  );
};
