import { bookLane, MONDAY, saveCompetition, saveGun } from "../testing/builders/rangeBuilders";
import { buildSession } from "../testing/builders/sessionBuilders";
import { confirm, foundClub, openFromClub, pick } from "./support/clubSteps";
import { button, field, openTab, shown, signIn, snap, tap } from "./support/steps";
import { expect, test } from "./support/test";

const MARKUP = "<b>O'Neil</b>";

const fillBooking = async (page, time) => {
  await openTab(page, "Book");
  await tap(page, "Book a lane");
  await field(page, "Date").fill(MONDAY);
  await field(page, "Time").fill(time);
  await pick(page, "Lane", "3");
};

test("acceptance 8", async ({ page, backend, newPhone }) => {
  const { owner: admin, athletes } = await foundClub(backend, [MARKUP, "Second"]);
  await saveGun(admin.api);
  await signIn(page, backend, athletes[0].email);
  await fillBooking(page, "18:00");
  await pick(page, "Club gun", "Walther 1 (Rifle)");
  await pick(page, "Repeat", "Weekly for 3 weeks");
  await snap(page, "booking-form");
  await tap(page, "Book");
  await expect(button(page, /Lane 3, 18:00–19:00/)).toHaveCount(3);
  await snap(page, "book");

  const second = await newPhone();
  await signIn(second, backend, athletes[1].email);
  await fillBooking(second, "18:30");
  await tap(second, "Book");
  await expect(shown(second, "That lane is already booked at that time.")).toBeInViewport();
  await snap(second, "booking-refused");
  expect((await athletes[1].api.listBookings({ query: { when: "upcoming" } })).items).toEqual([]);
  await field(second, "Time").fill("19:00");
  await tap(second, "Book");
  await expect(button(second, /Lane 3, 19:00–20:00/)).toBeVisible();
  await tap(second, "Day board");
  await field(second, "Date").fill(MONDAY);
  await expect(shown(second, MARKUP)).toBeVisible();
  await expect(shown(second, "Gun: Walther 1")).toBeVisible();
  await snap(second, "day-board");

  await tap(page, /^8 Mar 2060/);
  await snap(page, "cancel-booking");
  await tap(page, "Cancel this and following");
  await expect(button(page, /Lane 3, 18:00–19:00/)).toHaveCount(1);
  await page.getByRole("switch", { name: "Past bookings" }).tap();
  await expect(shown(page, "No bookings")).toBeVisible();
  await snap(page, "book-past");
});

test("acceptance 9", async ({ page, backend, newPhone }) => {
  const names = Array.from({ length: 12 }, (_, index) => `Entrant ${"ABCDEFGHIJKL"[index]}`);
  const { owner: admin, athletes } = await foundClub(backend, names);
  await signIn(page, backend, admin.email);
  await openFromClub(page, "Competitions");
  await tap(page, "Add competition");
  await field(page, "Name").fill(MARKUP);
  await field(page, "Date").fill(MONDAY);
  await pick(page, "Relay size", "6");
  await snap(page, "competition-form");
  await tap(page, "Save");
  await tap(page, "Register entrants");
  for (const name of names) await page.getByRole("checkbox", { name }).tap();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(12);
  await snap(page, "entrants");
  await tap(page, "Done");
  await expect(shown(page, "Status: Draft")).toBeVisible();
  await snap(page, "competition");

  await tap(page, "Seed");
  await expect(shown(page, "Status: Seeded")).toBeVisible();
  await expect(page.getByRole("heading", { name: /^Relay/ })).toHaveText(["Relay 1", "Relay 2"]);
  for (const time of ["10:00", "11:15"])
    await expect(shown(page, `1 Mar 2060 ${time}`)).toBeVisible();
  for (const [index, name] of names.entries())
    await expect(button(page, `${name}, Lane ${(index % 6) + 1}`)).toBeVisible();
  await snap(page, "relays");

  const watcher = await newPhone();
  await signIn(watcher, backend, athletes[0].email);
  await openFromClub(watcher, "Competitions");
  await expect(shown(watcher, MARKUP)).toBeVisible();
  await snap(watcher, "competitions");
  await tap(watcher, /Seeded/);
  await tap(watcher, "Scoreboard");
  await openTab(watcher, "Results");

  await tap(page, "Entrant C, Lane 3");
  await field(page, "Total").fill("616,4");
  await snap(page, "entry-total");
  await tap(page, "Save");
  await expect(shown(watcher, "1. Entrant C")).toBeVisible();
  await expect(shown(watcher, "616.4")).toBeVisible();
  await snap(watcher, "results");
  await confirm(page, "Close competition");
  await expect(shown(page, "Status: Closed")).toBeVisible();

  // This club is long enough to scroll, and its messages still come into view.
  await shown(watcher, "Entrant L").scrollIntoViewIfNeeded();
  await watcher.context().setOffline(true);
  for (const name of ["Back", "Back", "Back", "Fees", "Add fee"]) await tap(page, name);
  await page.getByRole("checkbox", { name: "Entrant L" }).tap();
  await tap(page, "Save");
  await expect(shown(page, "Fill this in.")).toBeInViewport();
  await expect(shown(watcher, "Needs connection")).toBeInViewport();
});

test("a closed day, a competition and a long name all show as they are", async ({
  page,
  backend,
}) => {
  const long = "1234567890".repeat(6);
  const { owner: admin, athletes } = await foundClub(backend, [long]);
  const [athlete] = athletes;
  const record = buildSession(Array(60).fill(10.3), { userId: athlete.id, type: "match" });
  await athlete.api.putSession({ params: record, body: { editedAt: Date.now(), record } });
  await bookLane(admin.api, { lane: 2, time: "10:30" });
  await bookLane(admin.api);
  await saveCompetition(admin.api, { entrants: [athlete.id, admin.id] });
  await signIn(page, backend, admin.email);

  await openFromClub(page, "Scoreboard");
  await expect(shown(page, "618.0")).toBeInViewport({ ratio: 1 });
  await tap(page, "Back");
  await tap(page, "Competitions");
  await tap(page, /Spring cup/);
  await tap(page, "Seed");
  await expect(shown(page, "Owner · Lane 2 · 1 Mar 2060 10:30")).toBeVisible();
  await expect(shown(page, "Average 10.30")).toBeVisible();
  await snap(page, "seeding-clash");
  await tap(page, "Back");
  await snap(page, "competition-seeded");
  for (const name of ["Back", "Back", "Timetable", "Closed date"]) await tap(page, name);
  await field(page, "Date").fill(MONDAY);
  await tap(page, "Save");
  await tap(page, "Confirm");
  await expect(shown(page, "Owner · Lane 3 · 1 Mar 2060 18:00")).toBeVisible();
  await snap(page, "timetable-clash");
  for (const name of ["Back", "Day board"]) await tap(page, name);
  await field(page, "Date").fill(MONDAY);
  await expect(shown(page, "The range is closed on 1 Mar 2060.")).toBeVisible();
  await snap(page, "day-board-closed");
});

test("an admin charges a fee, the member pays it, and the admin confirms", async ({
  page,
  backend,
  newPhone,
}) => {
  const { owner: admin, athletes } = await foundClub(backend, [MARKUP]);
  await signIn(page, backend, admin.email);
  await openFromClub(page, "Fees");
  await tap(page, "How to pay");
  await field(page, "Instructions for members").fill("Cash at the range desk");
  await snap(page, "fee-instructions");
  await tap(page, "Save");
  await tap(page, "Add fee");
  await field(page, "Description").fill("Season fee");
  await page.getByRole("checkbox", { name: MARKUP }).tap();
  await field(page, "Amount in euros").fill("12,50");
  await snap(page, "fee-form");
  await tap(page, "Save");
  await expect(shown(page, "€12.50")).toBeVisible();
  expect((await athletes[0].api.listFees({ query: {} })).items).toMatchObject([
    { amountCents: 1250 },
  ]);

  const member = await newPhone();
  await signIn(member, backend, athletes[0].email);
  await openFromClub(member, "Fees");
  await tap(member, /€12.50/);
  await expect(shown(member, "Cash at the range desk")).toBeVisible();
  await snap(member, "fee-pay");
  await confirm(member, "I have paid");
  await expect(shown(member, "Reported paid")).toBeVisible();

  await snap(page, "fees");
  await tap(page, /€12.50/);
  await expect(shown(page, "Reported paid")).toBeVisible();
  await snap(page, "fee");
  await tap(page, "Mark paid");
  await snap(page, "fee-mark");
  await tap(page, "Save");
  await expect(shown(page, "Status: Paid")).toBeVisible();
});

test("offline, the range's screens need a connection and its forms keep what was typed", async ({
  page,
  backend,
  context,
}) => {
  const { owner: admin } = await foundClub(backend, [], { timezone: "Europe/London" });
  await signIn(page, backend, admin.email);
  const saveAfterAnOutage = async (submit, label, typed, picture) => {
    await context.setOffline(true);
    await tap(page, submit);
    await expect(page.getByText("Needs connection")).toBeInViewport();
    await expect(field(page, label)).toHaveValue(typed);
    await snap(page, picture);
    await context.setOffline(false);
    await expect(shown(page, "The connection is back")).toBeVisible();
    await tap(page, submit);
    await expect(field(page, label)).toBeHidden();
  };

  await fillBooking(page, "18:00");
  await saveAfterAnOutage("Book", "Time", "18:00", "booking-offline");
  await expect(button(page, /Lane 3, 19:00–20:00 \(club time 18:00–\u206019:00\)/)).toBeVisible();

  await openFromClub(page, "Guns");
  await tap(page, "Add gun");
  await field(page, "Label").fill(MARKUP);
  await field(page, "Serial number").fill("KBA1234");
  await saveAfterAnOutage("Save", "Label", MARKUP, "gun-form");
  await snap(page, "guns");
  await tap(page, /KBA1234/);
  await tap(page, "Maintenance");
  await field(page, "Work done").fill("New breech seal");
  await saveAfterAnOutage("Save", "Work done", "New breech seal", "maintenance-form");
  await expect(shown(page, "New breech seal")).toBeVisible();
  await snap(page, "gun");
  await tap(page, "Back");
  await tap(page, "Back");

  await tap(page, "Timetable");
  await tap(page, "Open hours");
  await field(page, "Closes").fill("22:00");
  await saveAfterAnOutage("Save", "Closes", "22:00", "hours-form");
  await tap(page, "Closed date");
  await field(page, "Date").fill("2060-12-25");
  await saveAfterAnOutage("Save", "Date", "2060-12-25", "closed-date-form");
  await expect(shown(page, "17:00–22:00")).toBeVisible();
  await snap(page, "timetable");
  await tap(page, "Back");

  await context.setOffline(true);
  for (const name of ["Day board", "Competitions", "Fees"]) {
    await tap(page, name);
    await expect(shown(page, "Needs connection")).toBeVisible();
    await tap(page, "Back");
  }
});
