import { randomUUID } from "node:crypto";
import { startClub } from "../../testing/drivers/accessTable";
import { MONDAY, refusalOf, remindersIn, saveFee } from "../../testing/builders/rangeBuilders";

test("a fee is due to the end of the club's day, and overdue after it", async () => {
  const { backend, admin, athlete } = await startClub();
  const params = await saveFee(admin.api, { userId: athlete.id });
  backend.clock.set(Date.parse(`${MONDAY}T22:58Z`));
  expect(await athlete.api.getFee({ params })).toMatchObject({
    status: "due",
    amountCents: 1250,
    currency: "EUR",
    paymentRef: null,
  });
  backend.clock.set(Date.parse(`${MONDAY}T23:00Z`));
  expect((await athlete.api.getFee({ params })).status).toBe("overdue");
});

test("the member reports, the admin confirms, and the reminder follows", async () => {
  const { backend, admin, athlete } = await startClub();
  const params = await saveFee(admin.api, { userId: athlete.id });
  const reminder = {
    id: params.id,
    userId: athlete.id,
    kind: "fee",
    fireAt: Date.parse(`${MONDAY}T08:00Z`),
  };
  expect(await remindersIn(backend.db)).toMatchObject([reminder]);

  expect(await athlete.api.reportFeePaid({ params })).toMatchObject({
    status: "due",
    paymentRef: params.reference,
  });
  expect(await remindersIn(backend.db)).toEqual([]);

  expect(
    await admin.api.markFee({ params, body: { paid: true, paymentRef: "Cash" } }),
  ).toMatchObject({ status: "paid", paymentRef: "Cash" });
  expect((await athlete.api.reportFeePaid({ params })).paymentRef).toBe("Cash");
  expect(await refusalOf(saveFee(admin.api, params))).toMatchObject({
    status: 409,
    code: "feePaid",
  });
  expect(await refusalOf(admin.api.deleteFee({ params }))).toMatchObject({
    status: 409,
    code: "feePaid",
  });

  expect(await admin.api.markFee({ params, body: { paid: false } })).toEqual(params);
  expect(await remindersIn(backend.db)).toMatchObject([reminder]);
  await admin.api.deleteFee({ params });
  expect(await remindersIn(backend.db)).toEqual([]);
});

test("saving again adds no second fee, and the reminder moves with the date and the member", async () => {
  const { backend, admin, athlete, coach } = await startClub();
  const { id } = await saveFee(admin.api, { userId: athlete.id });
  await saveFee(admin.api, { id, userId: coach.id, dueDate: "2060-07-01" });
  expect((await admin.api.listClubFees({ query: {} })).items).toMatchObject([
    { userName: "Coach" },
  ]);
  expect(await remindersIn(backend.db)).toMatchObject([
    { userId: coach.id, fireAt: Date.parse("2060-07-01T07:00Z") },
  ]);
});

test("a new amount clears the member's report and brings the reminder back; a new date does not", async () => {
  const { backend, admin, athlete } = await startClub();
  const params = await saveFee(admin.api, { userId: athlete.id, amountCents: 12_050 });
  const report = {
    method: "POST",
    url: `/fees/${params.id}/report`,
    headers: athlete.headers,
  } as const;
  expect((await backend.server.inject(report)).statusCode).toBe(200);
  expect(await saveFee(admin.api, { ...params, dueDate: "2060-07-01" })).toMatchObject({
    reportedAt: expect.any(Number),
  });
  expect(
    await saveFee(admin.api, { ...params, dueDate: "2060-07-01", amountCents: 20_000 }),
  ).toMatchObject({
    amountCents: 20_000,
    reportedAt: null,
    paymentRef: null,
  });
  expect(await remindersIn(backend.db)).toMatchObject([{ id: params.id }]);
});

test("a screen that still shows the old amount can neither report nor confirm the new one", async () => {
  const { admin, athlete } = await startClub();
  const params = await saveFee(admin.api, { userId: athlete.id, amountCents: 20_000 });
  const body = { paid: true, amountCents: 12_050 };
  for (const call of [athlete.api.reportFeePaid, admin.api.markFee])
    expect(await refusalOf(call({ params, body }))).toMatchObject({ code: "feeChanged" });
  expect(await admin.api.getFee({ params })).toEqual(params);
});

test("one charge reaches all the chosen members or none, and only once", async () => {
  const { backend, admin, athlete, coach, leaver } = await startClub();
  const fees = [athlete, coach, leaver].map(({ id: userId }) => ({ id: randomUUID(), userId }));
  const charge = (fees, amountCents = 5000) =>
    admin.api.chargeMembers({
      body: { description: "Season 2060", amountCents, dueDate: MONDAY, fees },
    });
  const listed = async () => (await admin.api.listClubFees({ query: {} })).items;
  expect(await refusalOf(charge(fees))).toMatchObject({ code: "notInClub" });
  expect(await listed()).toEqual([]);

  await charge(fees.slice(0, 2));
  await charge(fees.slice(0, 2), 6000);
  await saveFee(admin.api, { ...fees[1], amountCents: 3000 });
  expect(await listed()).toMatchObject([
    { userName: "Athlete", description: "Season 2060", amountCents: 6000 },
    { userName: "Coach", description: "Season 2060", amountCents: 3000 },
  ]);
  expect(await remindersIn(backend.db)).toHaveLength(2);
});

test("only a member can be charged", async () => {
  const { admin, outsider, leaver } = await startClub();
  for (const { id: userId } of [outsider, leaver])
    expect(await refusalOf(saveFee(admin.api, { userId }))).toMatchObject({ code: "notInClub" });
});

test("members list their own fees, and the admin sees reported, then unpaid, then paid", async () => {
  const { admin, athlete, coach } = await startClub();
  const paid = await saveFee(admin.api, { userId: athlete.id, dueDate: "2060-01-01" });
  const unpaid = await saveFee(admin.api, { userId: athlete.id, dueDate: "2060-02-01" });
  const reported = await saveFee(admin.api, { userId: coach.id });
  await admin.api.markFee({ params: paid, body: { paid: true } });
  await coach.api.reportFeePaid({ params: reported });
  const ids = async (list) => (await list({ query: {} })).items.map(({ id }) => id);
  expect(await ids(admin.api.listClubFees)).toEqual([reported.id, unpaid.id, paid.id]);
  expect(await ids(athlete.api.listFees)).toEqual([unpaid.id, paid.id]);
});

const SEASON = { description: "Season", amountCents: 5000, dueDate: MONDAY };
const feesFor = (...members) => members.map(({ id: userId }) => ({ id: randomUUID(), userId }));
const owed = async ({ api }) =>
  (await api.listClubFees({ query: {} })).items
    .map((fee) => `${fee.userName} ${fee.amountCents}`)
    .sort();

test("a charge leaves out, and names, whoever has that fee already", async () => {
  const { admin, athlete, coach } = await startClub();
  await saveFee(admin.api, { ...SEASON, description: "season", userId: athlete.id });
  await saveFee(admin.api, { ...SEASON, description: "Locker", userId: coach.id });
  expect(
    await admin.api.chargeMembers({ body: { ...SEASON, fees: feesFor(athlete, coach) } }),
  ).toMatchObject({ leftOut: ["Athlete"], kept: [] });
  expect(await owed(admin)).toEqual(["Athlete 5000", "Coach 5000", "Coach 5000"]);
});

test("a charge sent again ends as it was last sent, but for fees that are reported or paid", async () => {
  const { backend, admin, athlete, coach, leaver } = await startClub();
  await leaver.api.joinClub({ body: { code: (await admin.api.getClub()).inviteCode! } });
  const fees = feesFor(admin, athlete, coach, leaver);
  await admin.api.chargeMembers({ body: { ...SEASON, fees } });
  await admin.api.markFee({ params: fees[1], body: { paid: true } });
  await coach.api.reportFeePaid({ params: fees[2] });
  const dropped = fees.splice(2).map(({ id }) => id);
  const { kept } = await admin.api.chargeMembers({
    body: { ...SEASON, amountCents: 6000, fees, dropped, seen: [null, SEASON] },
  });
  expect(kept).toEqual(["Athlete", "Coach"]);
  expect(await owed(admin)).toEqual(["Admin 6000", "Athlete 5000", "Coach 5000"]);
  expect(await remindersIn(backend.db)).toMatchObject([{ userId: admin.id }]);
});

test("a stale form does not bring back a deleted fee", async () => {
  const { admin, athlete } = await startClub();
  const fee = await saveFee(admin.api, { userId: athlete.id, seen: [null] });
  await admin.api.deleteFee({ params: fee });
  expect(await refusalOf(saveFee(admin.api, { ...fee, seen: [fee] }))).toMatchObject({
    code: "notFound",
  });
});

test("a screen that has missed a report can confirm it, but neither clear nor delete it", async () => {
  const { admin, athlete } = await startClub();
  const params = await saveFee(admin.api, { userId: athlete.id });
  const seen = [{ paid: false, paymentRef: null }];
  const mark = (paid, paymentRef?) =>
    admin.api.markFee({ params, body: { paid, paymentRef, seen } });
  await athlete.api.reportFeePaid({ params });
  await expect(mark(false)).rejects.toThrow("changedMeanwhile");
  await expect(admin.api.deleteFee({ params, body: { seen } })).rejects.toThrow("changedMeanwhile");
  await mark(true, "Cash");
  await expect(mark(true, "Card")).rejects.toThrow("changedMeanwhile");
});

test("the fee of a member who has left can still be corrected", async () => {
  const { admin, athlete } = await startClub();
  const fee = await saveFee(admin.api, { userId: athlete.id });
  await athlete.api.leaveClub();
  expect((await saveFee(admin.api, { ...fee, amountCents: 500 })).amountCents).toBe(500);
});
