import type { Shot } from "../../validation/records/session";

/** The number of the row in which an earlier scan found each shot, under that shot's key. */
export type ScannedRows = Record<string, number>;

/** The score is part of it, since a scan no longer vouches for a shot that was changed since. */
export const keyOf = ({ id, tenths }: Shot): string => `${id}:${tenths}`;

/** A scanned shot: its place in the log, and its row's number. */
type Landmark = { index: number; row: number };

/** The scanned shots since the panel was last reset, which is as far back as their numbers fall. */
export const landmarksOf = (shots: readonly Shot[], scanned: ScannedRows): Landmark[] =>
  shots.reduce<Landmark[]>((landmarks, shot, index) => {
    const row = scanned[keyOf(shot)];
    if (row === undefined) return landmarks;
    return [...(row > (landmarks.at(-1)?.row ?? 0) ? landmarks : []), { index, row }];
  }, []);

/** Where in the log a row belongs, going by its number alone. */
export const placeByNumber = (landmarks: readonly Landmark[], number: number): number => {
  const nearest = landmarks.filter(({ row }) => row <= number).at(-1) ?? landmarks[0];
  return Math.max(0, nearest ? nearest.index + number - nearest.row : number - 1);
};

/** The place of a row that the scans have passed over, if the log is still short of shots there. */
export const gapFor = (landmarks: readonly Landmark[], number: number): number | undefined => {
  const before = landmarks.filter(({ row }) => row < number).at(-1) ?? { index: -1, row: 0 };
  const after = landmarks.find(({ row }) => row >= number);
  if (!after || after.row === number) return undefined;
  return after.row - before.row > after.index - before.index ? after.index : undefined;
};
