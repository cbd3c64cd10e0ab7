import type { PaneProps } from "../pane";

export const PlotPane: (props: PaneProps) => null = () => null;
