import type { ReactElement } from "react";
import { SERIES_LENGTH, seriesOf, totalOf } from "../../../rules/shots/scoring";
import { type Cell, useCell } from "../hooks/cell";
import type { KeypadState } from "../hooks/useKeypad";
import { Captions } from "./Caption";
import { useLive } from "./live";
import { SeriesShots } from "./SeriesShots";
import { Subtotals } from "./Subtotals";
import type { FigureSizes } from "./useFigureSizes";

type Props = Pick<KeypadState, "settle"> & { sizes: FigureSizes; picked: Cell<number | undefined> };

/** The subtotals, and the shots of the current or the picked series. */
export const SeriesStrip = ({ sizes, picked, settle }: Props): ReactElement => {
  const { session, format } = useLive();
  const pick = useCell(picked);
  const { id, decimal, shots, plannedShots } = session;
  const series = seriesOf(shots);
  const shown = Math.min(pick ?? Infinity, series.length - 1);
  return (
    <>
      <Captions value={series.map((some) => format.score(totalOf(some), decimal))}>
        <Subtotals
          planned={Math.ceil(plannedShots / SERIES_LENGTH)}
          begun={series.length}
          shown={shown}
          pick={pick}
          picked={picked}
          points={sizes.subtotal}
        />
      </Captions>
      <Captions value={(series[shown] ?? []).map((shot) => format.bareShot(shot, decimal))}>
        <SeriesShots sessionId={id} points={sizes.shot} settle={settle} />
      </Captions>
    </>
  );
};
