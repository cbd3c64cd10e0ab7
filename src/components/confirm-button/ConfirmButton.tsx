import { type ComponentProps, type ReactElement, useState } from "react";
import { Button } from "../button/Button";
import { ConfirmDialog } from "../confirm-dialog/ConfirmDialog";

type Props = ComponentProps<typeof Button> & {
  /** Without one, the button acts at once. */
  question: string | undefined;
};

/** A button that asks before it acts, and then acts on what the screen showed when it asked. */
export const ConfirmButton = ({ question, onPress, ...button }: Props): ReactElement => {
  const [asked, setAsked] = useState<{ question: string; onPress(): void }>();
  const close = (): void => setAsked(undefined);
  return (
    <>
      <Button
        {...button}
        onPress={question === undefined ? onPress : () => setAsked({ question, onPress })}
      />
      {asked && (
        <ConfirmDialog
          question={asked.question}
          confirmLabel={button.label}
          onConfirm={() => {
            close();
            asked.onPress();
          }}
          onCancel={close}
        />
      )}
    </>
  );
};
