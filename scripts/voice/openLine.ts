import { randomUUID } from "node:crypto";
import { type Logbook, openLogbook } from "../../src/services/logbook/logbook";
import { openRecords } from "../../src/services/store/records";
import { openStore } from "../../src/services/store/store";
import type { Reading } from "../../src/rules/spoken/readCall";
import {
  type Conversation,
  type LastCall,
  openConversation,
} from "../../src/services/voice/conversation";
import type { Shot } from "../../src/validation/records/session";
import { memoryDisk } from "../../testing/fakes/memoryDisk";

export type Line = {
  logbook: Logbook;
  conversation: Conversation;
  /** Every outcome so far. */
  told: LastCall[];
  shots(): Shot[];
  /** Keys these scores, in place of the shots from `index` on. */
  key(tenths: number[], index?: number): void;
};

/** The real conversation over a real logbook in memory, with no screen. */
export const openLine = ({ language, decimal }: Reading, plannedShots: number): Line => {
  const now = (): number => Date.now();
  const store = openStore(memoryDisk());
  const { sessions } = openRecords(store, now);
  const logbook = openLogbook({ store, sessions, userId: randomUUID(), now, newId: randomUUID });
  logbook.start({ discipline: "rifle", type: "match", hand: "right", plannedShots, decimal });
  const id = logbook.running()?.session.id ?? "";
  const shots = (): Shot[] => logbook.running()?.session.shots ?? [];
  const told: LastCall[] = [];
  const conversation = openConversation(
    {
      language: () => language,
      running: logbook.running,
      add: (inputs) => !logbook.add(inputs).fault,
      change: (change) => !logbook.change(id, change).fault,
      direct: (bearing) => !logbook.direct(bearing).fault,
      undo: () => {
        const logged = logbook.undo();
        return logged.fault === undefined ? logged.undone : undefined;
      },
      pend: () => {},
      tell: (call) => told.push(call),
    },
    now,
  );
  const key: Line["key"] = (scores, index = shots().length) => {
    const insert = scores.map((tenths) => ({ tenths, source: "keypad" as const }));
    logbook.change(id, { list: "shots", index, remove: shots().length - index, insert });
    conversation.interrupt();
  };
  return { logbook, conversation, told, shots, key };
};
