import { randomUUID } from "node:crypto";
import type { Db } from "../../backend/db/tables";
import type { Api } from "../../src/services/api/api";

/** Far enough ahead that no test's clock passes it. A Monday. */
export const MONDAY = "2060-03-01";

export const bookLane = (api: Api, fields = {}) =>
  api.bookLane({
    body: {
      id: randomUUID(),
      lane: 3,
      date: MONDAY,
      time: "18:00",
      minutes: 60,
      gunId: null,
      weeks: 1,
      ...fields,
    },
  });

export const saveGun = (api: Api, { id = randomUUID(), ...fields }: any = {}) =>
  api.saveGun({
    params: { id },
    body: { label: "Walther 1", kind: "rifle", serial: id.slice(0, 8), status: "ok", ...fields },
  });

export const logMaintenance = async (api: Api, gun: { id: string }, fields = {}) => {
  const body = { id: randomUUID(), date: "2020-01-02", work: "New seal", ...fields };
  await api.logMaintenance({ params: { id: gun.id }, body });
  return { id: gun.id, entryId: body.id };
};

export const saveFee = (api: Api, { id = randomUUID(), ...fields }: any) =>
  api.saveFee({ params: { id }, body: { amountCents: 1250, dueDate: MONDAY, ...fields } });

/** A draft, with `entrants` registered by their user ids. */
export const saveCompetition = async (
  api: Api,
  { id = randomUUID(), entrants = [], ...fields }: any = {},
) => {
  const competition = await api.saveCompetition({
    params: { id },
    body: {
      name: "Spring cup",
      date: MONDAY,
      firstStart: "10:00",
      discipline: "rifle",
      relaySize: 6,
      ...fields,
    },
  });
  for (const userId of entrants)
    await api.registerEntrant({ params: { id, userId }, body: { registered: true } });
  return competition;
};

export const seedCompetition = async (api: Api, fields: object) =>
  api.seedCompetition({ params: await saveCompetition(api, fields) });

/** The failure of a call that must be refused. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => "accepted",
    (error) => error.failure,
  );

export const remindersIn = (db: Db) =>
  db.selectFrom("reminders").selectAll().orderBy("fireAt").execute();
