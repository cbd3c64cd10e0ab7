import type { ReactElement } from "react";
import { AppText } from "../../../components";

/**
 * The unseen start of a control's name, which a screen reader completes with the figures on it. A
 * label would have to repeat those, and so redraw the control for every shot.
 */
export const LeadIn = ({ words }: { words: string }): ReactElement => (
  <AppText className="sr-only">{words}</AppText>
);
