import { type ComponentProps, type ReactElement, useState } from "react";
import { Button } from "../button/Button";
import { ConfirmDialog } from "../confirm-dialog/ConfirmDialog";

type Props = ComponentProps<typeof Button> & {
  /** Without one, the button acts at once. */
  question: string | undefined;
};

/** A button that asks before it acts. */
export const ConfirmButton = ({ question, onPress, ...button }: Props): ReactElement => {
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onPress();
  };
  return (
    <>
      <Button {...button} onPress={question === undefined ? onPress : () => setAsking(true)} />
      {asking && question !== undefined && (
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
