import { z } from "zod";
import type { ScannedRows } from "../../rules/scan/earlierScans";
import { openSlot, type Slot } from "../store/slot";
import type { Store } from "../store/store";

/** The panel's numbers for the shots of the session that was scanned last. They stay on the phone. */
export const openScannedRows = (store: Store): Slot<ScannedRows> =>
  openSlot(store, "scannedRows", z.record(z.string(), z.int()));
