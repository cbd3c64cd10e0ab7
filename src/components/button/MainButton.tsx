import type { ComponentProps, ReactElement } from "react";
import { Button } from "./Button";

type Props = Omit<ComponentProps<typeof Button>, "size" | "className">;

/** The large action that takes the rest of a foot row. */
export const MainButton = (button: Props): ReactElement => (
  <Button {...button} size="large" className="min-h-14 flex-1" />
);
