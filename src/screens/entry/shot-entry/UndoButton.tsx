import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog } from "../../../components";
import { useCell } from "../hooks/cell";
import type { KeypadState } from "../hooks/useKeypad";
import type { Entry } from "./useEntry";

type Props = Pick<Entry, "crossing" | "undoAcross"> & { keys: KeypadState };

/** The one Undo of every mode. A pending ring goes first, and it asks before crossing into the sighters. */
export const UndoButton = ({ keys, crossing, undoAcross }: Props): ReactElement => {
  const { t } = useTranslation();
  const question = useCell(crossing);
  const close = (): void => crossing.set(undefined);
  return (
    <>
      <Button
        label={t("entry.undo")}
        size="small"
        onPress={() => keys.press("undo")}
        className="min-w-[26%]"
      />
      {question !== undefined && (
        <ConfirmDialog
          question={question}
          confirmLabel={t("entry.undo")}
          onConfirm={() => {
            close();
            undoAcross();
          }}
          onCancel={close}
        />
      )}
    </>
  );
};
