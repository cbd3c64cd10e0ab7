import { lightFormat } from "date-fns/lightFormat";
import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { bookLane, saveGun } from "../../../../testing/builders/rangeBuilders";
import { select } from "../../../../testing/drivers/rangeSteps";
import { prepareApp, press, settle } from "../../../../testing/drivers/renderApp";

/** Far from any test machine's clock, where the form's next hour must still be in the future. */
const openBook = () =>
  openClubApp("athlete", "Book", ({ db }) =>
    db.updateTable("clubs").set({ timezone: "Pacific/Kiritimati" }).execute(),
  );

const submit = async () => {
  await press("Book");
  await settle();
};

test("someone with no club is told to join one", async () => {
  await (await prepareApp()).open();
  await press("Book", "tab");
  expect(screen.getByText(/Join or create one to book a lane/)).toBeOnTheScreen();
  await press("Go to Club");
  expect(await screen.findByLabelText("Invite code")).toBeOnTheScreen();
});

test("a booking whose reply was lost is made once, reaches the reminders, and can be cancelled", async () => {
  const { backend, phone, stored } = await openBook();
  expect(await screen.findByText("No bookings")).toBeOnTheScreen();
  await press("Book a lane");
  await select("Repeat", 2);
  phone.network.fault = (call) => (call === "POST /bookings" ? "lostReply" : undefined);
  await submit();
  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  phone.network.fault = undefined;
  await submit();
  expect(screen.queryByLabelText("Repeat")).toBeNull();
  const rows = await backend.db.selectFrom("bookings").selectAll().orderBy("start").execute();
  expect(rows).toHaveLength(3);
  await settle();
  expect(stored().reminders.get(rows[2].id)).toMatchObject({ kind: "booking" });

  await press(new RegExp(`^${lightFormat(rows[1].start, "d")} .*Weekly`));
  await press("Cancel this and following");
  await settle();
  await settle();
  expect(screen.getAllByRole("button", { name: /Lane 1/ })).toHaveLength(1);
  expect(stored().reminders.get(rows[2].id)).toBeUndefined();
});

test("a refusal shows its reason and dates, and closing the sheet asks first", async () => {
  const { backend, athlete } = await openBook();
  const { id: clubId } = await athlete.api.getClub();
  const dates = [6, 7, 8].map((days) => lightFormat(Date.now() + days * 86_400_000, "yyyy-MM-dd"));
  await backend.db
    .insertInto("closedDates")
    .values(dates.map((date) => ({ clubId, date })))
    .execute();
  await press("Book a lane");
  await select("Repeat", 1);
  await submit();
  expect(
    await screen.findByText(/The range is closed.*these dates: \d+ \w+ \d{4}$/s),
  ).toBeOnTheScreen();
  await press("Close");
  expect(await screen.findByText("Leave without saving what you typed?")).toBeOnTheScreen();
  await press("Cancel");
  await submit();
  expect(await screen.findByText(/The range is closed/)).toBeOnTheScreen();
});

test("past bookings are folded, and a gun that went into service is flagged", async () => {
  const { backend, user, open } = await openClubApp("admin", "Book");
  const { id: gunId } = await saveGun(user.api);
  await bookLane(user.api, { gunId, weeks: 2 });
  await saveGun(user.api, { id: gunId, status: "service" });
  backend.clock.set(Date.parse("2060-03-04"));
  await open();
  await press("Book", "tab");
  expect(await screen.findByRole("button", { name: /8 Mar 2060.*in service/ })).toBeOnTheScreen();
  expect(screen.queryByText("1 Mar 2060")).toBeNull();
  await press("Past bookings", "switch");
  expect(await screen.findByText("1 Mar 2060")).toBeOnTheScreen();
});
