import { endOfDay } from "date-fns/endOfDay";
import { type Score, scoreOf, wholeRings } from "../../rules/shots/scoring";
import { LIMITS } from "../../validation/basics";
import type { Shot } from "../../validation/records/session";
import { columnOf, readDiscipline, reader, readFlag, readNote, readScore } from "./cells";
import { dateReader, type When } from "./dates";
import { type Circumstances, type Found, type Gatherer, planFor } from "./gatherer";
import { originOfText } from "./origin";
import { plainWord, type Row } from "./readTable";
import { checkSessionCount } from "./refusal";
import { COLUMN_NAMES, MATCH_NAMES } from "./words";

type Entry = Pick<Found, "discipline" | "type"> & {
  row: Row;
  when: When;
  score: Score;
  sighter: boolean;
};

/** The rows of one session. Its name tells it from the others of the file. */
type Run = { name: string; first: Entry; shots: Entry[]; sighters: Entry[]; startedAt: number };

/** Reads a shooter's own table. A day's rows of one discipline are a session, or several of 60. */
export const gatherOwnTable = (
  header: string[],
  { hand, region, now }: Circumstances,
): Gatherer => {
  const dates = columnOf(header, ...COLUMN_NAMES.date);
  const disciplines = columnOf(header, ...COLUMN_NAMES.discipline);
  const notes = columnOf(header, ...COLUMN_NAMES.note);
  const [labels, sighting] = [columnOf(header, "session"), columnOf(header, "sighter")];
  const dateIn = dateReader(region);
  const read = {
    discipline: reader(disciplines, readDiscipline, "discipline"),
    score: reader(columnOf(header, ...COLUMN_NAMES.score), readScore, "score"),
    isMatch: reader(columnOf(header, ...COLUMN_NAMES.type), (text) =>
      MATCH_NAMES.includes(plainWord(text)),
    ),
    sighter: reader(sighting, readFlag),
    note: reader(notes, (text) => readNote(text.trim())),
  };
  const entries: Entry[] = [];

  /** A word such as "Total" where the date would be, and no discipline. */
  const isSummary = (row: Row): boolean =>
    disciplines.text(row).trim() === "" && /^\P{N}+$/u.test(dates.text(row).trim());
  const inRuns = (): { runs: Run[]; splitDays: number } => {
    const tonight = endOfDay(now).getTime();
    const [runs, latest] = [[] as Run[], new Map<string, Run>()];
    const [starts, split] = [new Set<number>(), new Set<string>()];
    for (const entry of entries) {
      const { row, when, discipline, type, sighter } = entry;
      const at = when();
      if (at > tonight) dates.refuse(row, "date");
      const day = new Date(at).toDateString();
      const group = [day, discipline, type, labels.text(row).trim().toLowerCase()].join();
      let run = latest.get(group);
      if (!run || (!sighter && run.shots.length === LIMITS.maxPlannedShots)) {
        if (run) split.add(day);
        // Sessions with no time of their own keep the file's order.
        let startedAt = Math.min(at, now);
        while (starts.has(startedAt)) startedAt += 1;
        starts.add(startedAt);
        run = {
          name: run ? `${run.name}+` : group,
          first: entry,
          startedAt,
          shots: [],
          sighters: [],
        };
        latest.set(group, run);
        checkSessionCount(runs.push(run));
      }
      (sighter ? run.sighters : run.shots).push(entry);
      if (run.sighters.length > LIMITS.sighters) sighting.refuse(row);
    }
    return { runs, splitDays: split.size };
  };
  const sessionOf = ({ name, first, startedAt, shots, sighters }: Run): Found => {
    const { discipline, type, row } = first;
    if (shots.length === 0) sighting.refuse(row);
    const all = [...sighters, ...shots];
    const decimal = all.some(({ score }) => score.tenths !== wholeRings(score.tenths));
    const note = [...new Set(all.map((entry) => read.note(entry.row)))].filter(Boolean).join("\n");
    if (note.length > LIMITS.textLength) notes.refuse(row);
    const scored = all.map(({ score }, id): Shot => {
      const { tenths, innerTen } = scoreOf(
        { discipline, decimal },
        score.tenths,
        score.innerTen,
      ) as Score;
      return { id, tenths, innerTen, position: null, source: "keypad", at: startedAt };
    });
    return {
      origin: originOfText([name, ...scored.map(({ tenths }) => tenths)].join()),
      discipline,
      type,
      decimal,
      hand,
      plannedShots: planFor(shots),
      status: "finished",
      startedAt,
      finishedAt: startedAt,
      feeling: null,
      note,
      shots: scored.slice(sighters.length),
      sighters: scored.slice(0, sighters.length),
    };
  };

  return {
    add: (row) => {
      if (isSummary(row)) return;
      entries.push({
        row,
        when: dateIn(dates, row),
        discipline: read.discipline(row),
        type: read.isMatch(row) ? "match" : "training",
        score: read.score(row),
        sighter: read.sighter(row),
      });
    },
    end: () => {
      const { runs, splitDays } = inRuns();
      return { sessions: runs.map(sessionOf), splitDays };
    },
  };
};
