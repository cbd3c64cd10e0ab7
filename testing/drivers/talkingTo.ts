import { type LastCall, openConversation } from "../../src/services/voice/conversation";

/** The real conversation over a list in memory, in English with decimal scoring unless told otherwise. */
export const talkingTo = ({ language = "en", decimal = true, shots = [], room = 60 }: any = {}) => {
  const versions: any[][] = [shots.map((score) => ({ tenths: score * 10 }))];
  const stored = () => versions.at(-1)!;
  const undo = () => versions.length > 1 && Boolean(versions.pop());
  const told: LastCall[] = [];
  const conversation = openConversation(
    {
      setting: () => ({ language, decimal, shots: stored() }),
      edit: (edit) => {
        const next = [...stored().slice(0, edit.replacesLast ? -1 : undefined), ...edit.shots];
        if (next.length <= room) versions.push(next);
        return next.length <= room;
      },
      takeBack: undo,
      undo: () => (undo() ? { kind: "several", count: 1 } : undefined),
      sighting: () => false,
      pend: () => {},
      tell: (call) => told.push(call),
    },
    () => Date.now(),
  );
  return { conversation, stored, told };
};

/** "10.4@60 X 9": scores, each with its bearing if it has one. */
export const written = (shots) =>
  shots
    .map(
      ({ tenths, innerTen, bearing }) =>
        `${innerTen ? "X" : tenths / 10}${bearing === undefined ? "" : `@${bearing}`}`,
    )
    .join(" ");
