import type { PaneProps } from "../pane";

export const ScanPane: (props: PaneProps) => null = () => null;
