import { useMemo } from "react";
import { usePreferences, useWorkspace } from "../../../hooks";
import { type PlotView, suitedView } from "../../../rules/shots/plot";
import type { Session } from "../../../validation/records/session";

/** The view that suits the shooter, until they choose another for this session. */
export const usePlotView = ({
  id,
  discipline,
  type,
}: Pick<Session, "id" | "discipline" | "type">): [PlotView, (view: PlotView) => void] => {
  const { sessions } = useWorkspace();
  const [{ chosenView }, update] = usePreferences();
  const suited = useMemo(
    () =>
      suitedView(
        { discipline, type },
        sessions.list().map((row) => row.data),
      ),
    [discipline, sessions, type],
  );
  return [
    chosenView?.sessionId === id ? chosenView.view : suited,
    (view) => update({ chosenView: { sessionId: id, view } }),
  ];
};
