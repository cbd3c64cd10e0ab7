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
