import { calls } from "../../src/validation/contract";
import { tableRows } from "../../testing/drivers/tableRows";
import { tourUpTo } from "../../testing/drivers/tour";

/** These count and announce calls, and hold none of a user's records. */
const BOOKKEEPING = ["changes", "cursors", "codes", "allowances"];

const recordsIn = async (db) =>
  Object.entries(await tableRows(db))
    .filter(([table]) => !BOOKKEEPING.includes(table))
    .flatMap(([table, rows]) => rows.map((row) => table + JSON.stringify({ ...row, changeSeq: 0 })))
    .sort();

type Trial = {
  /** The tour's request, which has just been carried out. */
  input: { params?: any; body?: any };
  /** Sends it again with these fields changed. Gives "done" or the refusal's code. */
  send(changes?: object): Promise<string>;
  /** The same, and says so if any record changed. */
  sendIdly(changes?: object): Promise<string>;
  records(): Promise<string[]>;
  stops: any[];
  admin: any;
  caller: any;
};

/** A form, with two other values for one of its fields: someone else's, and a second thought. */
const form =
  (field, theirs, second) =>
  async ({ input: { body }, send, sendIdly, records }: Trial) => {
    const saved = await records();
    expect(await send({ [field]: theirs, seen: [body] })).toBe("done");
    expect(await records()).not.toEqual(saved);
    // A stale copy, saved as it is and with the same field changed.
    expect(await sendIdly({ seen: [body] })).toMatch(/^(done|changedMeanwhile)$/);
    expect(await sendIdly({ [field]: second, seen: [body] })).toBe("changedMeanwhile");
    // The same change as the caller's own, whose reply was lost: repeated, and then taken back.
    const seen = [body, { ...body, [field]: theirs }];
    expect(await sendIdly({ [field]: theirs, seen })).toBe("done");
    expect(await send({ seen })).toBe("done");
    expect(await records()).toEqual(saved);
  };

/** An action, sent from a screen that has not shown the change that `meanwhile` makes. */
const after =
  (meanwhile: (trial: Trial) => Promise<unknown>, answer = "done") =>
  async (trial: Trial) => {
    const saved = await trial.records();
    await meanwhile(trial);
    expect(await trial.records()).not.toEqual(saved);
    expect(await trial.sendIdly()).toBe(answer);
  };

const deleted = (call, answer?) =>
  after(({ caller, input }) => caller.api[call]({ ...input, query: { editedAt: 2 } }), answer);

const editedLater = (call, answer?, edits?) =>
  after(async ({ stops }) => {
    const upload = stops.find(({ name }) => name === call);
    const input = await upload.input();
    await upload.send({ ...input, body: { ...input.body, editedAt: 3, edits } });
  }, answer);

const givenTotal = async ({ admin: { api }, input: { params } }: Trial) => {
  await api.seedCompetition({ params }).catch(() => {});
  const [{ id: entryId }] = (await api.listEntries({ params, query: { order: "rank" } })).items;
  await api.saveEntryTotal({ params: { ...params, entryId }, body: { total: 6000 } });
};

/** It carries nothing that a screen had read, so a stale one is only a repeat. */
const noCopy = async () => {};

/** For each call that writes: its answer to a repeat, and its trial by a stale copy. */
const WRITES = {
  requestCode: ["done", noCopy],
  verifyCode: ["wrongCode", noCopy],
  signOut: ["signedOut", noCopy],
  signOutOthers: ["done", noCopy],
  saveProfile: ["done", form("name", "Theirs", "Second")],
  requestDeletionCode: ["done", noCopy],
  deleteAccount: ["accountDeleted", noCopy],
  sendReceipt: ["done", noCopy],

  putSession: ["done", deleted("deleteSession", "changedSince")],
  putGoal: ["done", deleted("deleteGoal")],
  putBadge: ["done", deleted("deleteBadge")],
  putReminder: ["done", deleted("deleteReminder")],
  deleteSession: ["done", editedLater("putSession", "changedSince", { "*": 3, note: 3 })],
  deleteGoal: ["done", editedLater("putGoal")],
  deleteBadge: ["done", editedLater("putBadge")],
  deleteReminder: ["done", editedLater("putReminder")],

  createClub: [
    "done",
    async ({ input: { body }, send, sendIdly, admin }: Trial) => {
      expect(await sendIdly({ name: "Another", seen: [null] })).toBe("alreadyInClub");
      const { id } = await admin.api.getClub();
      expect(await send({ lanes: 9, seen: [null, body] })).toBe("done");
      expect(await admin.api.getClub()).toMatchObject({ id, lanes: 9 });
    },
  ],
  saveClub: ["done", form("lanes", 9, 10)],
  joinClub: [
    "done",
    after(({ admin, caller }) => admin.api.removeMember({ params: caller }), "removedFromClub"),
  ],
  leaveClub: ["done", noCopy],
  renewInviteCode: ["done", after(({ admin }) => admin.api.renewInviteCode())],
  startTrial: ["trialUsed", noCopy],
  setMemberRole: ["done", form("role", "athlete", "admin")],
  removeMember: ["notFound", noCopy],

  saveVerdict: ["done", form("text", "Theirs", "Second")],
  withdrawVerdict: [
    "notFound",
    after(async ({ caller: { api }, input: { params } }) => {
      const [{ userId: id }] = (await api.listToday({ query: { timezone: "UTC" } })).items;
      const [session] = (await api.listAthleteSessions({ params: { id }, query: {} })).items;
      await api.saveVerdict({ body: { ...params, sessionId: session.id, text: "Reworded" } });
    }, "changedMeanwhile"),
  ],

  saveTimetable: [
    "done",
    async ({ input: { body }, send, sendIdly, admin }: Trial) => {
      for (const date of ["2031-01-01", "2031-01-02"])
        expect(await send({ closedDates: [date], seen: [body] })).toBe("done");
      expect(await sendIdly({ seen: [body] })).toBe("done");
      expect((await admin.api.getTimetable()).closedDates).toEqual(["2031-01-01", "2031-01-02"]);
    },
  ],
  bookLane: [
    "done",
    async ({ input, send, sendIdly, admin, caller }: Trial) => {
      expect(await sendIdly({ lane: 99 })).toBe("noSuchLane");
      expect(await send({ lane: 4 })).toBe("done");
      const { items } = await caller.api.listBookings({ query: { when: "upcoming" } });
      expect(items).toMatchObject([{ lane: 4 }, { lane: 4 }]);
      await admin.api.cancelBooking({ params: input.body, body: { following: true } });
      expect(await sendIdly({ lane: 4 })).toBe("done");
    },
  ],
  cancelBooking: ["done", noCopy],

  saveGun: ["done", form("status", "service", "retired")],
  logMaintenance: ["done", noCopy],
  deleteMaintenance: ["notFound", noCopy],

  saveFeeInstructions: ["done", form("text", "New IBAN", "Cash")],
  saveFee: ["done", form("amountCents", 3000, 4000)],
  chargeMembers: [
    "done",
    after(({ admin, input: { body } }) =>
      admin.api.saveFee({
        params: body.fees[0],
        body: { ...body.fees[0], amountCents: 100, dueDate: body.dueDate },
      }),
    ),
  ],
  reportFeePaid: [
    "done",
    after(async ({ admin: { api }, input: { params } }) => {
      await api.saveFee({ params, body: { ...(await api.getFee({ params })), amountCents: 100 } });
    }, "feeChanged"),
  ],
  markFee: [
    "done",
    async (trial: Trial) => {
      await form("paymentRef", "Bank 17", "Cash")(trial);
      const seen = [{ paid: false }];
      expect(await trial.sendIdly({ paid: false, seen })).toBe("changedMeanwhile");
    },
  ],
  deleteFee: [
    "notFound",
    after(async ({ admin: { api, id }, input: { params } }) => {
      await api.saveFee({ params, body: { userId: id, amountCents: 100, dueDate: "2030-02-01" } });
      await api.reportFeePaid({ params });
    }, "changedMeanwhile"),
  ],

  saveCompetition: ["done", form("firstStart", "11:00", "12:00")],
  deleteCompetition: ["notFound", noCopy],
  registerEntrant: ["done", after(givenTotal, "notDraft")],
  seedCompetition: ["notDraft", after(givenTotal, "notDraft")],
  unseedCompetition: ["done", after(givenTotal, "hasResults")],
  saveEntryTotal: ["done", form("total", 620.5, null)],
  closeCompetition: ["done", noCopy],
};

const writing = Object.keys(calls).filter((name) => calls[name].method !== "GET");

test.each(writing)(
  "%s is safe to repeat, after a lost reply and from a stale copy",
  async (name) => {
    expect(Object.keys(WRITES)).toContain(name);
    const [answerToRepeat, tryStale] = WRITES[name];
    const { backend, admin, stops, stop } = await tourUpTo((stop) => stop.name === name);
    const input = await stop.input();
    const records = () => recordsIn(backend.db);
    const send = async (changes?: object) => {
      const reply = await stop.send(
        changes ? { ...input, body: { ...input.body, ...changes } } : input,
      );
      return reply.statusCode === 200 ? "done" : reply.json().code;
    };
    const sendIdly = async (changes?: object) => {
      const before = await records();
      const answer = await send(changes);
      return String(await records()) === String(before) ? answer : `${answer}, changing a record`;
    };

    expect(await send()).toBe("done");
    expect(await sendIdly()).toBe(answerToRepeat);
    await tryStale({ input, send, sendIdly, records, stops, admin, caller: stop.caller });
  },
);
