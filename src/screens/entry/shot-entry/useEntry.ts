import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { clearFlash } from "../../../components";
import { useLogged } from "../hooks/useLogged";
import { useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { summaryOf } from "../../../rules/shots/scoring";
import { announce } from "../../../services/device/announce";
import { buzz } from "../../../services/device/buzz";
import { openListOf } from "../../../rules/session/running";
import type { Logged } from "../../../services/logbook/logbook";
import type { EntryActions } from "./pane";

export const useEntry = (sessionId: string, reject: (message: string) => void): EntryActions => {
  const { t } = useTranslation();
  const format = useFormat();
  const { logbook } = useWorkspace();
  const unwrap = useLogged(reject);

  return useMemo(() => {
    const confirm = (logged: Logged, undone = false): boolean => {
      const session = unwrap(logged);
      const running = logbook.running();
      if (!session || !running) return false;
      const list = openListOf(running);
      const last = session[list].at(-1);
      const facts = {
        number: session[list].length,
        score: last ? format.score(last.tenths, session.decimal) : "",
        total: format.score(summaryOf(session).totalTenths, session.decimal),
      };
      clearFlash();
      buzz(undone ? "pending" : "accept");
      announce(t(`entry.announce.${undone ? "undone" : list}`, facts));
      return true;
    };
    return {
      add: (shots) => confirm(logbook.add(shots)),
      change: (change) => confirm(logbook.change(sessionId, change)),
      undo: () => void confirm(logbook.undo(), true),
      reject,
    };
  }, [format, logbook, reject, sessionId, t, unwrap]);
};
