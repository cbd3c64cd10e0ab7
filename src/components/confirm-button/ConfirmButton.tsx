import { type ComponentProps, type ReactElement, useState } from "react";
import { Button } from "../button/Button";
import { ConfirmDialog } from "../confirm-dialog/ConfirmDialog";

type Props = ComponentProps<typeof Button> & { question: string };

/** A button that asks before it acts. */
export const ConfirmButton = ({ question, onPress, ...button }: Props): ReactElement => {
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onPress();
  };
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          question={question}
          confirmLabel={button.label}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};
