import { randomUUID } from "node:crypto";
import { openLogbook } from "../../src/services/logbook/logbook";
import { openRecords } from "../../src/services/store/records";
import { openStore } from "../../src/services/store/store";
import { shotInput } from "../builders/sessionBuilders";
import { memoryDisk } from "../fakes/memoryDisk";

export const PLAN = {
  discipline: "rifle",
  type: "training",
  plannedShots: 10,
  decimal: true,
  hand: "right",
} as const;

const userId = randomUUID();

/** Each call is a new launch over the same disk. A shot takes 40 seconds of the clock. */
export const launch = (disk = memoryDisk(), clock = { time: Date.UTC(2026, 5, 1, 18) }) => {
  const now = () => clock.time;
  const store = openStore(disk);
  const { sessions } = openRecords(store, now);
  const logbook = openLogbook({ store, sessions, userId, now, newId: randomUUID });
  const add = (...shots) => {
    clock.time += 40_000;
    return logbook.add(shots.map(shotInput));
  };
  const scores = (list = "shots") => logbook.running()?.session[list].map((shot) => shot.tenths);
  return { disk, clock, sessions, logbook, add, scores };
};

export const started = (plan = {}) => {
  const phone = launch();
  phone.logbook.start({ ...PLAN, ...plan });
  return { ...phone, id: phone.logbook.running()!.session.id };
};
