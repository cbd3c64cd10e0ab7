import { type ReactElement, useCallback, useMemo } from "react";
import { usePreferences } from "../../../../hooks";
import { clockOf } from "../../../../rules/shots/group";
import { hitsInView } from "../../../../rules/shots/hitsInView";
import { spanOf } from "../../../../rules/shots/plot";
import type { ShotInput } from "../../../../rules/shots/shotChanges";
import type { Position } from "../../../../validation/records/session";
import { PlotFace } from "../../face/PlotFace";
import { usePlotView } from "../../face/usePlotView";
import { type Cell, useCell } from "../../hooks/cell";
import { useLive } from "../live";
import type { PaneProps } from "../pane";
import { ExactScore } from "./ExactScore";
import { PlotTools } from "./PlotTools";

type Props = PaneProps & { picked: Cell<number | undefined>; refused: Cell<boolean> };

export const PlotPane = ({ session, list, entry, picked, refused }: Props): ReactElement => {
  const { t, format } = useLive();
  const [{ leftThumb }] = usePreferences();
  const [view] = usePlotView(session);
  const { id, type, discipline, decimal } = session;
  const scoring = { discipline, decimal };
  const last = session[list].at(-1);

  const add = useCallback((shot: ShotInput) => void entry.add([shot]), [entry]);
  const plot = useCallback((position: Position) => add({ source: "plot", position }), [add]);
  const tools = useMemo(
    () => <PlotTools id={id} type={type} discipline={discipline} decimal={decimal} onShot={add} />,
    [add, decimal, discipline, id, type],
  );
  const summary = last?.position
    ? t("plot.faceWithLast", {
        score: format.score(last.tenths, decimal),
        clock: clockOf(last.position),
      })
    : t("plot.face");

  return (
    <>
      <PlotFace
        {...scoring}
        {...hitsInView(session[list], useCell(picked))}
        span={spanOf(discipline, view)}
        summary={summary}
        onPlot={plot}
        tools={tools}
        toolsOnTheRight={leftThumb}
      />
      <ExactScore {...scoring} last={last} refused={useCell(refused)} entry={entry} />
    </>
  );
};
