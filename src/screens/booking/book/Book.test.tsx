import { lightFormat } from "date-fns/lightFormat";
import { screen, waitFor } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { bookLane, MONDAY, saveGun } from "../../../../testing/builders/rangeBuilders";
import { holdCalls, reconnect, select } from "../../../../testing/drivers/rangeSteps";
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

test("a booking whose reply was lost moves to the lane chosen next, reaches the reminders, and can be cancelled", async () => {
  const { backend, phone, stored } = await openBook();
  expect(await screen.findByText("No bookings")).toBeOnTheScreen();
  await press("Book a lane");
  await select("Repeat", 2);
  phone.network.fault = (call) => (call === "POST /bookings" ? "lostReply" : undefined);
  await submit();
  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  phone.network.fault = undefined;
  await select("Lane", 1);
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
  expect(screen.getAllByRole("button", { name: /Lane 2/ })).toHaveLength(1);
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
  const { backend, user, open } = await openClubApp("admin", "Book", async ({ clock }) =>
    clock.set(Date.parse("2060-02-28")),
  );
  const { id: gunId } = await saveGun(user.api);
  await bookLane(user.api, { gunId, weeks: 2 });
  await saveGun(user.api, { id: gunId, status: "service" });
  await backend.db.deleteFrom("reminders").execute();
  backend.clock.set(Date.parse("2060-03-04"));
  await open();
  await press("Book", "tab");
  expect(await screen.findByRole("button", { name: /8 Mar 2060.*in service/ })).toBeOnTheScreen();
  expect(screen.queryByText("1 Mar 2060")).toBeNull();
  await press("Past bookings", "switch");
  expect(await screen.findByText("1 Mar 2060")).toBeOnTheScreen();
});

test("a series that an admin cancels becomes one card by itself, which cannot be opened", async () => {
  const { backend, user } = await openClubApp("athlete", "Log");
  await bookLane(user.api, { weeks: 3 });
  await press("Book", "tab");
  await screen.findByText("15 Mar 2060");
  await backend.db
    .updateTable("bookings")
    .set({ status: "cancelled", cancelledByClubAt: 1 })
    .execute();
  await screen.findByText("An admin cancelled this series from 1 Mar 2060 to 15 Mar 2060.");
  expect(screen.getAllByText("Cancelled")).toHaveLength(1);
  expect(screen.queryByRole("button", { name: /2060/ })).toBeNull();
  await settle();
});

test("a booking that shows as closed has lost its reminder on this phone", async () => {
  const { user, stored } = await openClubApp("admin", "Club");
  await bookLane(user.api);
  await press("History", "tab");
  await waitFor(() => expect(stored().reminders.all()).toHaveLength(1));
  await user.api.saveTimetable({ body: { hours: [], closedDates: [MONDAY] } });
  await press("Book", "tab");
  await screen.findByText("The range is closed at this time.");
  await waitFor(() => expect(stored().reminders.all()).toEqual([]));
});

test("a chosen gun that goes into service shows as Choose, and None then sends none", async () => {
  const { backend, user, phone } = await openClubApp("admin", "Book");
  const gun = await saveGun(user.api);
  const shownGun = () => {
    const { items, selectedIndex } = screen.getByLabelText("Club gun").props;
    return items[selectedIndex].label;
  };
  await press("Book a lane");
  await settle();
  await select("Club gun", 1);
  expect(shownGun()).toBe("Walther 1 (Rifle)");
  await saveGun(user.api, { ...gun, status: "service" });
  await reconnect(phone);
  await waitFor(() => expect(shownGun()).toBe("Choose"));
  await select("Club gun", 1);
  expect(shownGun()).toBe("None");
  await submit();
  expect(await backend.db.selectFrom("bookings").select("gunId").execute()).toEqual([
    { gunId: null },
  ]);
});

test("Needs connection shows once, and goes by itself when the server answers again", async () => {
  const { phone } = await openBook();
  phone.network.fault = "offline";
  await press("Past bookings", "switch");
  await press("Book a lane");
  await submit();
  await settle();
  expect(screen.getAllByText("Needs connection", { includeHiddenElements: true })).toHaveLength(1);
  phone.network.fault = undefined;
  await screen.findByText("The connection is back. Try again.");
  await waitFor(() => expect(screen.queryByText("Needs connection")).toBeNull());
  await settle();
  expect(screen.getAllByText("No bookings", { includeHiddenElements: true })).toHaveLength(2);
});

test("a sheet stays open while it saves, so its failure is seen", async () => {
  const { phone } = await openBook();
  await press("Book a lane");
  const release = holdCalls(phone);
  await submit();
  await press("Close");
  phone.network.fault = (call) =>
    call === "POST /bookings" ? { status: 409, code: "laneTaken" } : undefined;
  await release();
  expect(await screen.findByText("That lane is already booked at that time.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Repeat")).toBeOnTheScreen();
  await settle();
});
