import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/format";
import { nextUndo, type Undone } from "../../../rules/session/moves";
import { clockOf } from "../../../rules/shots/group";
import type { RunningSession } from "../../../validation/records/runningSession";

type UndoWords = {
  /** What an Undo has done: "Shot 3 back to 10.3". */
  said(undone: Undone, decimal: boolean): string;
  /** What to ask before an Undo that crosses the start or the end of sighting. */
  question(running: RunningSession): string;
};

export const useUndoWords = (): UndoWords => {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const said: UndoWords["said"] = (undone, decimal) => {
      if (undone.kind === "several")
        return t("undone.several", { shots: t("common.shots", { count: undone.count }) });
      if (!("shot" in undone)) return t(`undone.${undone.kind}`);
      const { kind, list, number, shot } = undone;
      const name = t(`undone.name.${list}`, { number });
      if (kind !== "directed")
        return t(`undone.${kind}`, { shot: name, score: format.bareShot(shot, decimal) });
      if (!shot.position) return t("undone.directed", { shot: name });
      return t("undone.corrected", {
        shot: name,
        score: t("plot.clock", { clock: clockOf(shot.position) }),
      });
    };
    const question: UndoWords["question"] = (running) => {
      const next = nextUndo(running, running.activeAt);
      return t(`undone.crossing.${running.stage === "sighting" ? "shots" : "sighters"}`, {
        result: next ? said(next.undone, running.session.decimal) : "",
      });
    };
    return { said, question };
  }, [format, t]);
};
