import type { ReactElement } from "react";
import { Button } from "./Button";

type Props = { label: string; onPress(): void };

/** A screen's `+ ADD` action, for its foot. */
export const AddButton = ({ label, onPress }: Props): ReactElement => (
  <Button label={label} caption={`+ ${label}`} onPress={onPress} className="flex-1" />
);
