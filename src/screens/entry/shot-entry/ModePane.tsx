import type { ReactElement } from "react";
import type { Preferences } from "../../../validation/records/preferences";
import type { KeypadState } from "../hooks/useKeypad";
import { useLive } from "./live";
import { PlotPane } from "./plot/PlotPane";
import { ScanPane } from "./scan/ScanPane";
import type { Entry } from "./useEntry";
import { VoicePane } from "./voice/VoicePane";

type Props = Pick<Entry, "entry" | "picked" | "refused"> & {
  mode: Exclude<Preferences["entryMode"], "keypad">;
  keys: KeypadState;
  keypad: ReactElement;
};

/** The modes that are drawn from the session. The keypad is not, so a shot leaves it alone. */
export const ModePane = ({ mode, entry, picked, refused, ...typing }: Props): ReactElement => {
  const { session, list } = useLive();
  const pane = { session, list, entry };
  if (mode === "voice") return <VoicePane decimal={session.decimal} entry={entry} {...typing} />;
  return mode === "plot" ? (
    <PlotPane {...pane} picked={picked} refused={refused} />
  ) : (
    <ScanPane {...pane} />
  );
};
