import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { usePreferences } from "../../../hooks";
import { spanOf } from "../../../rules/shots/plot";
import type { ShotInput } from "../../../rules/shots/shotChanges";
import type { Position, Session, Shot } from "../../../validation/records/session";
import { PlotFace } from "../face/PlotFace";
import { usePlotView } from "../face/usePlotView";
import { PlotTools } from "../shot-entry/plot/PlotTools";

type Props = {
  session: Session;
  /** The shot that a touch replaces, shown where it lies now. */
  replaced: Shot | undefined;
  onShot(shot: ShotInput): void;
};

export const Replot = ({ session, replaced, onShot }: Props): ReactElement => {
  const { t } = useTranslation();
  const [{ leftThumb }] = usePreferences();
  const [view] = usePlotView(session);
  const { id, type, discipline, decimal } = session;
  const scoring = { discipline, decimal };
  return (
    <PlotFace
      {...scoring}
      shots={[]}
      marked={replaced && [replaced]}
      span={spanOf(discipline, view)}
      summary={t("plot.face")}
      onPlot={useCallback((position: Position) => onShot({ source: "plot", position }), [onShot])}
      tools={<PlotTools {...scoring} id={id} type={type} onShot={onShot} />}
      toolsOnTheRight={leftThumb}
    />
  );
};
