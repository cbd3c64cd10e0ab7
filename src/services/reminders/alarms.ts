import { z } from "zod";
import { planReminders } from "../../rules/reminders/plan";
import { dueAt, renewPractice, surplusPractice } from "../../rules/reminders/practice";
import type { Reminder } from "../../validation/records/reminder";
import { amend } from "../store/amend";
import { openSlot } from "../store/slot";
import type { Workspace } from "../workspace";
import { openMissed } from "./missed";
import type { Note, Notifier } from "./notifier";

export type Alarms = {
  /** Makes the system hold this account's reminders and no others, and catches up on missed ones. */
  align(): Promise<void>;
  /** Aligns, and hands each one over again: Android makes an alarm exact only as it is set. */
  rearm(): Promise<void>;
  /** Takes them all back for good, as signing out must. */
  release(): Promise<void>;
};

type Needs = {
  workspace: Pick<Workspace, "store" | "reminders" | "preferences" | "now">;
  notifier: Notifier;
  word(reminder: Reminder): Note;
};

/** The `fireAt` with which each reminder was handed to the system. */
const handedSchema = z.record(z.string(), z.number());

type Handed = z.infer<typeof handedSchema>;

// All accounts share the system's one list, so they share one queue.
let queue: Promise<unknown> = Promise.resolve();

const inTurn = (work: () => Promise<void>): Promise<void> => {
  const done = queue.then(work);
  queue = done.catch(() => {});
  return done;
};

export const openAlarms = ({ workspace, notifier, word }: Needs): Alarms => {
  const { store, reminders, preferences, now } = workspace;
  const slot = openSlot(store, "handedReminders", handedSchema);
  // Since when reminders have been on, with this account signed in.
  const onSince = openSlot(store, "remindingSince", z.number());
  const missed = openMissed(store);
  // Kept for one launch only, since a force-stop clears Android's alarms and leaves them listed.
  const armed = new Map<string, string>();
  let released = false;
  let next: Promise<void> | undefined;

  const handed = (): Handed => slot.get() ?? {};
  const unhand = (id: string): void => {
    const { [id]: fireAt, ...others } = handed();
    armed.delete(id);
    if (fireAt !== undefined) slot.set(others);
  };
  const takeBack = async (ids: string[]): Promise<void> => {
    for (const id of ids) {
      unhand(id);
      await notifier.cancel(id);
    }
  };
  // Sync may move or cancel a reminder while the system is being asked.
  const stands = ({ id, fireAt }: Reminder): boolean =>
    !released && reminders.get(id)?.fireAt === fireAt;

  const hand = async (reminder: Reminder, at: number | null): Promise<void> => {
    const note = word(reminder);
    const version = JSON.stringify([note, at]);
    if (!stands(reminder) || armed.get(note.id) === version) return;
    await notifier.schedule(note, at);
    armed.set(note.id, version);
    slot.set({ ...handed(), [note.id]: reminder.fireAt });
  };

  /** Fires one that the system never showed. Where it cannot, or cannot tell, the app shows it. */
  const catchUp = async (reminder: Reminder, gone: boolean, mayShow: boolean): Promise<void> => {
    if (mayShow && !gone) return hand(reminder, null);
    // One that this launch handed over fell due with the phone switched on.
    const shown =
      mayShow && (armed.has(reminder.id) || !(await notifier.mayHaveDropped(reminder.id)));
    if (!shown && stands(reminder)) missed.add(reminder);
  };

  const align = async (): Promise<void> => {
    next = undefined;
    const [permission, waiting] = await Promise.all([notifier.permission(), notifier.waiting()]);
    if (released) return;
    const { remindersOn } = preferences.get();
    if (remindersOn && onSince.get() === undefined) onSince.set(now());
    if (!remindersOn && onSince.get() !== undefined) onSince.clear();
    const mayShow = remindersOn && permission === "granted";
    // Dated like an amendment, so that it loses to a change that the user made elsewhere.
    for (const { id, editedAt } of surplusPractice(reminders.list()))
      reminders.putDeletion(id, { mark: "pending", editedAt: editedAt + 1 });
    const { ahead, due, latest } = planReminders(reminders.all(), now());
    const handedBefore = handed();
    const wanted = mayShow ? ahead : [];
    await takeBack(waiting.filter((id) => !wanted.some((reminder) => reminder.id === id)));

    for (const reminder of due) {
      const wasHanded = handedBefore[reminder.id] === reminder.fireAt;
      const owed = remindersOn && (wasHanded || dueAt(reminder) >= (onSince.get() ?? Infinity));
      if (owed && latest.includes(reminder))
        await catchUp(reminder, wasHanded && !waiting.includes(reminder.id), mayShow);
      if (stands(reminder)) amend(reminders, { ...reminder, sent: true });
    }
    if (released) return;
    for (const id of Object.keys(handed())) if (reminders.get(id)?.sent !== false) unhand(id);
    for (const reminder of reminders.all()) {
      if (reminder.kind === "practice" && (reminder.sent || !reminder.localTime))
        amend(reminders, renewPractice(reminder, now()));
    }
    for (const reminder of wanted) await hand(reminder, dueAt(reminder));
  };

  return {
    // One pass serves a whole burst of changes, such as a page of sync.
    align: () => (next ??= inTurn(align)),
    rearm: () =>
      inTurn(() => {
        for (const reminder of reminders.all())
          if (dueAt(reminder) > now()) armed.delete(reminder.id);
        return align();
      }),
    release: () => {
      released = true;
      return inTurn(async () => {
        await takeBack(await notifier.waiting());
        if (onSince.get() !== undefined) onSince.clear();
      });
    },
  };
};
