import { gatherExport, isExport } from "./gatherExport";
import { gatherOwnTable } from "./gatherOwnTable";
import type { Circumstances, Gathered } from "./gatherer";
import { readTable } from "./readTable";
import { IMPORT_LIMITS, Refusal } from "./refusal";
import { COLUMN_NAMES } from "./words";

const { date, discipline, score } = COLUMN_NAMES;

const isHeader = (names: string[]): boolean =>
  [date, discipline, score].every((column) => column.some((name) => names.includes(name)));

/** Every session of a file, or a refusal. It pauses between parts for the screen to draw. */
export const readSessions = async (
  text: string,
  circumstances: Circumstances,
  onProgress: (share: number) => void,
): Promise<Gathered> => {
  const { names, parts } = readTable(text, isHeader);
  const gatherer = (isExport(names) ? gatherExport : gatherOwnTable)(names, circumstances);
  let shots = 0;
  for (const { rows, done } of parts) {
    shots += rows.length;
    if (shots > IMPORT_LIMITS.shots) throw new Refusal("tooLarge");
    rows.forEach(gatherer.add);
    onProgress(done);
    if (done < 1) await new Promise((resume) => setTimeout(resume));
  }
  const gathered = gatherer.end();
  if (gathered.sessions.length === 0) throw new Refusal("empty");
  return gathered;
};
