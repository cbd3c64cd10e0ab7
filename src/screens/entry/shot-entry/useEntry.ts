import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { clearFlash, flash } from "../../../components";
import { useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { openListOf } from "../../../rules/session/running";
import { clockOf } from "../../../rules/shots/group";
import { totalOf } from "../../../rules/shots/scoring";
import { announce } from "../../../services/device/announce";
import { buzz } from "../../../services/device/buzz";
import type { Logged } from "../../../services/logbook/logbook";
import type { Session } from "../../../validation/records/session";
import { type Cell, createCell } from "../hooks/cell";
import { useLogged } from "../hooks/useLogged";
import { useUndoWords } from "../hooks/useUndoWords";
import type { EntryActions } from "./pane";

/** What the screen shows besides the session, and only until the next change. */
export type Passing = {
  /** What Undo has just done. */
  note: Cell<string | undefined>;
  /** The series that shows alone. */
  picked: Cell<number | undefined>;
  /** The latest shot was refused, so the last one in the log is an earlier one. */
  refused: Cell<boolean>;
  forget(): void;
};

export type Entry = Passing & {
  entry: EntryActions;
  /** Asks whether Undo may cross between the sighters and the counted shots. */
  crossing: Cell<string | undefined>;
  undoAcross(): void;
};

const createPassing = (): Passing => {
  const note = createCell<string | undefined>(undefined);
  const picked = createCell<number | undefined>(undefined);
  const refused = createCell(false);
  const forget = (): void => {
    note.set(undefined);
    picked.set(undefined);
    refused.set(false);
  };
  return { note, picked, refused, forget };
};

export const useEntry = (sessionId: string, reject: (message: string) => void): Entry => {
  const { t } = useTranslation();
  const format = useFormat();
  const { logbook } = useWorkspace();
  const unwrap = useLogged(reject);
  const undoWords = useUndoWords();
  const [passing] = useState(createPassing);
  const [crossing] = useState(() => createCell<string | undefined>(undefined));

  return useMemo(() => {
    const totalIn = ({ shots, decimal }: Session): string => format.score(totalOf(shots), decimal);

    const confirm = (logged: Logged, caution?: string): boolean => {
      const session = unwrap(logged);
      const running = logbook.running();
      if (!session || !running) return false;
      const list = openListOf(running);
      const last = session[list].at(-1);
      const score = [
        last && format.score(last.tenths, session.decimal),
        last?.position && last.estimated && t("plot.clock", { clock: clockOf(last.position) }),
      ];
      clearFlash();
      passing.forget();
      buzz(caution ? "caution" : "accept");
      announce(
        t(`entry.announce.${list}`, {
          number: session[list].length,
          score: score.filter(Boolean).join(", "),
          total: totalIn(session),
        }),
      );
      if (caution) flash(caution, "warning");
      return true;
    };

    const undo = (cross: boolean): void => {
      const running = logbook.running();
      const logged = logbook.undo({ cross });
      if (running && logged.fault === "crossesSighters")
        return crossing.set(undoWords.question(running));
      if (logged.fault !== undefined) return void unwrap(logged);
      const said = undoWords.said(logged.undone, logged.session.decimal);
      clearFlash();
      passing.forget();
      passing.note.set(said);
      buzz("pending");
      announce(`${t("entry.announce.undone", { total: totalIn(logged.session) })} ${said}`);
    };

    const entry: EntryActions = {
      add: (shots, caution) => {
        const logged = confirm(logbook.add(shots), caution);
        passing.refused.set(!logged);
        return logged;
      },
      direct: (bearing) => confirm(logbook.direct(bearing)),
      change: (change) => confirm(logbook.change(sessionId, change)),
      amendLast: (amend) => {
        const running = logbook.running();
        if (!running) return;
        const list = openListOf(running);
        const index = running.session[list].length - 1;
        const last = running.session[list][index];
        if (last) entry.change({ list, index, remove: 1, insert: [amend(last)] });
      },
      undo: () => undo(false),
      reject,
    };
    return { ...passing, entry, crossing, undoAcross: () => undo(true) };
  }, [crossing, format, logbook, passing, reject, sessionId, t, undoWords, unwrap]);
};
