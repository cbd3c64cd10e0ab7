import { type ComponentProps, createContext, type ReactElement, use } from "react";
import { AppText } from "../../../components";

type Props = Omit<ComponentProps<typeof AppText>, "children"> & { index: number };

/** Words that change with every shot. They pass the views around them, which then stand still. */
export const Captions = createContext<(string | undefined)[]>([]);

export const Caption = ({ index, ...text }: Props): ReactElement => (
  <AppText {...text}>{use(Captions)[index]}</AppText>
);
