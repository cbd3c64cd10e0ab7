import { scoreAt, scoreOf, type Scoring } from "../../rules/shots/scoring";
import { handSchema, idSchema, LIMITS, sessionTypeSchema } from "../../validation/basics";
import { type Shot, SHOT_SOURCES } from "../../validation/records/session";
import {
  type Column,
  columnOf,
  numberIn,
  oneOf,
  optional,
  readDiscipline,
  reader,
  readFlag,
  readNote,
  readScore,
} from "./cells";
import { dateReader, type When } from "./dates";
import { type Circumstances, type Found, type Gatherer, planFor } from "./gatherer";
import { originOf } from "./origin";
import type { Row } from "./readTable";
import { checkSessionCount } from "./refusal";

/** By their numbers, since a spreadsheet may have sorted the rows. */
type Shots = Map<number, { shot: Omit<Shot, "id" | "at">; at: When }>;

type Draft = Scoring & {
  first: Row;
  started?: When;
  finished?: When;
  note: string;
  shots: Shots;
  sighters: Shots;
};

export const isExport = (header: string[]): boolean =>
  ["session", "started", "scoring", "shot"].every((name) => header.includes(name));

const shotReader = (
  column: (name: string) => Column,
): ((row: Row, scoring: Scoring) => Omit<Shot, "id" | "at">) => {
  const hundredths = optional(numberIn(-100_000, 100_000, 2));
  const [xOf, yOf] = [reader(column("x_mm"), hundredths), reader(column("y_mm"), hundredths)];
  const scores = column("score");
  const scoreIn = reader(scores, readScore, "score");
  const sourceOf = reader(column("source"), optional(oneOf(SHOT_SOURCES)));
  const isInner = reader(column("inner_ten"), readFlag);
  const isEstimated = reader(column("position_estimated"), readFlag);
  const movedSights = reader(column("sights_moved"), readFlag);

  return (row, scoring) => {
    const [x, y, { tenths, innerTen }] = [xOf(row), yOf(row), scoreIn(row)];
    const position = x === null || y === null ? null : { x, y };
    const score = position
      ? scoreAt(scoring, position)
      : scoreOf(scoring, tenths, innerTen || isInner(row));
    if (typeof score === "string") return scores.refuse(row);
    if (score.tenths !== tenths || (x === null) !== (y === null)) scores.refuse(row, "position");
    return {
      tenths,
      innerTen: score.innerTen,
      position,
      source: sourceOf(row) ?? "keypad",
      ...(position && isEstimated(row) && { estimated: true }),
      ...(movedSights(row) && { sightsMoved: true }),
    };
  };
};

const inOrder = (shots: Shots, firstId: number): Shot[] =>
  [...shots]
    .sort(([a], [b]) => a - b)
    .map(([, { shot, at }], index) => ({ id: firstId + index, at: at(), ...shot }));

/** Reads Shot Log's own export. Its UTC columns count where it has them: no spreadsheet rounds those. */
export const gatherExport = (header: string[], { hand, region }: Circumstances): Gatherer => {
  const column = (name: string): Column => columnOf(header, name);
  const dateIn = dateReader(region);
  const whenReader = (name: string): ((row: Row) => When | undefined) => {
    const dates = column(name);
    return (row) => (dates.text(row).trim() === "" ? undefined : dateIn(dates, row));
  };
  const [numbers, starts] = [column("shot"), column("started")];
  const read = {
    id: reader(column("session"), (text) => idSchema.safeParse(text.trim().toLowerCase()).data),
    discipline: reader(column("discipline"), readDiscipline, "discipline"),
    scoring: reader(column("scoring"), oneOf(["decimal", "whole"])),
    type: reader(column("type"), optional(oneOf(sessionTypeSchema.options))),
    hand: reader(column("hand"), optional(oneOf(handSchema.options))),
    plan: reader(
      column("planned_shots"),
      optional(numberIn(LIMITS.minPlannedShots, LIMITS.maxPlannedShots)),
    ),
    feeling: reader(column("feeling"), optional(numberIn(1, 5))),
    note: reader(column("note"), readNote),
    sighter: reader(column("sighter"), readFlag),
    shots: reader(numbers, numberIn(1, LIMITS.maxPlannedShots)),
    sighters: reader(numbers, numberIn(1, LIMITS.sighters)),
    shot: shotReader(column),
    time: whenReader("time"),
    exactTime: whenReader("time_utc"),
    exactStart: whenReader("started_utc"),
    exactFinish: whenReader("finished_utc"),
  };
  const drafts = new Map<string, Draft>();

  const draftFrom = (row: Row): Draft => ({
    first: row,
    discipline: read.discipline(row),
    decimal: read.scoring(row) === "decimal",
    note: "",
    shots: new Map(),
    sighters: new Map(),
  });
  const sessionOf = ([id, draft]: [string, Draft]): Found => {
    const { first, discipline, decimal, note } = draft;
    const [shots, sighters] = [inOrder(draft.shots, 0), inOrder(draft.sighters, draft.shots.size)];
    const startedAt = (draft.started ?? dateIn(starts, first))();
    const ends = draft.finished ? [draft.finished()] : [...shots, ...sighters].map(({ at }) => at);
    return {
      origin: originOf(id),
      discipline,
      decimal,
      type: read.type(first) ?? "training",
      hand: read.hand(first) ?? hand,
      plannedShots: planFor(shots, read.plan(first)),
      status: "finished",
      startedAt,
      finishedAt: Math.max(startedAt, ...ends),
      feeling: read.feeling(first),
      note,
      shots,
      sighters,
    };
  };

  return {
    add: (row) => {
      const id = read.id(row);
      const draft = drafts.get(id) ?? draftFrom(row);
      checkSessionCount(drafts.set(id, draft).size);
      draft.note ||= read.note(row);
      draft.started ??= read.exactStart(row);
      draft.finished ??= read.exactFinish(row);
      const list = read.sighter(row) ? "sighters" : "shots";
      const [number, shot] = [read[list](row), read.shot(row, draft)];
      // Two exports pasted together repeat their rows, but one number cannot be two shots.
      const earlier = draft[list].get(number)?.shot;
      if (earlier && JSON.stringify(earlier) !== JSON.stringify(shot)) numbers.refuse(row);
      const at = read.exactTime(row) ?? read.time(row) ?? dateIn(starts, row);
      draft[list].set(number, { shot, at });
    },
    end: () => ({
      // A session that was exported while sighting has nothing to finish.
      sessions: [...drafts].filter(([, { shots }]) => shots.size > 0).map(sessionOf),
      splitDays: 0,
    }),
  };
};
