import type { Note, Notifier } from "../reminders/notifier";
import { openDisk } from "./openDisk";

// A page can schedule only while it is open. What is waiting stays listed after it has closed, and
// so counts as missed at the next launch.
const listed = openDisk("notifications");
const timers = new Map<string, ReturnType<typeof setTimeout>>();
let isQuiet = (): boolean => false;

/** A timer stands still while the computer sleeps, so the clock is read this often. */
const LONGEST_WAIT_MS = 30_000;

const PERMISSIONS = { granted: "granted", default: "unasked", denied: "denied" } as const;

// A phone's browser shows notifications only through a service worker.
const show = async ({ id, title, body }: Note): Promise<void> => {
  const options = { body, tag: id, silent: isQuiet() };
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) await worker.showNotification(title, options);
  else new Notification(title, options);
};

const cancel = async (id: string): Promise<void> => {
  clearTimeout(timers.get(id));
  timers.delete(id);
  listed.remove(id);
};

const showWhenDue = (note: Note, at: number): void => {
  // Another tab has shown, moved or cancelled it.
  if (listed.get(note.id) !== String(at)) return;
  const wait = Math.min(at - Date.now(), LONGEST_WAIT_MS);
  if (wait > 0) timers.set(note.id, setTimeout(showWhenDue, wait, note, at));
  // One that fails to show stays listed, and is tried again as a missed one.
  else show(note).then(() => cancel(note.id), console.warn);
};

export const notifier: Notifier = {
  permission: async () => PERMISSIONS[window.Notification?.permission ?? "denied"],
  ask: async () => void (await Notification.requestPermission()),
  waiting: async () => listed.keys(),
  mayHaveDropped: async () => false,
  schedule: async (note, at) => {
    await cancel(note.id);
    if (at === null) return show(note);
    listed.set(note.id, String(at));
    showWhenDue(note, at);
  },
  cancel,
  keepQuietWhile: (check) => (isQuiet = check),
};
