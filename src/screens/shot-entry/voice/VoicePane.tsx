import type { ReactElement } from "react";
import type { PaneProps } from "../pane";

type Props = PaneProps & { keypad: ReactElement };

export const VoicePane = ({ keypad }: Props): ReactElement => keypad;
