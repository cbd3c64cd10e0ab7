import { type ReactElement, useState } from "react";
import type { Panel } from "../../../../rules/scan/panel";
import type { PaneProps } from "../pane";
import { CameraGate } from "./CameraGate";
import { ScanPreview } from "./ScanPreview";
import { Viewfinder } from "./Viewfinder";

/** Camera, then the checked shots to confirm or discard. */
export const ScanPane = (pane: PaneProps): ReactElement => {
  const [panel, setPanel] = useState<Panel>();
  return (
    <CameraGate>
      {panel ? (
        <ScanPreview {...pane} panel={panel} onDone={() => setPanel(undefined)} />
      ) : (
        <Viewfinder onRead={setPanel} />
      )}
    </CameraGate>
  );
};
