import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { bookLane, MONDAY } from "../../../../testing/builders/rangeBuilders";
import { select } from "../../../../testing/drivers/rangeSteps";
import { press } from "../../../../testing/drivers/renderApp";

test("adding and deleting hours keeps a change that was made elsewhere", async () => {
  const { user } = await openClubApp("admin", "Club");
  await press("Timetable");
  await screen.findByText(/always open/);
  await user.api.saveTimetable({ body: { hours: [], closedDates: [MONDAY] } });
  await press("Open hours");
  await select("Day", 2);
  await press("Save");
  expect(await screen.findAllByText("Closed")).toHaveLength(6);
  await press("Delete Wednesday 17:00–21:00");
  await screen.findByText(/always open/);
  expect(await user.api.getTimetable()).toEqual({ hours: [], closedDates: [MONDAY], clashes: [] });
});

test("the admin is told which bookings the new hours shut out", async () => {
  const { athlete } = await openClubApp("admin", "Club");
  await bookLane(athlete.api, { time: "12:00" });
  await press("Timetable");
  await press("Open hours");
  await press("Save");
  expect(
    await screen.findByText(/at closed times.*O'Neil<\/b> · Lane 3 · 1 Mar 2060/s),
  ).toBeOnTheScreen();
});

test("on a phone in another zone, a shut-out booking is named with the club's time too", async () => {
  const { athlete } = await openClubApp("admin", "Club", ({ db }) =>
    db.updateTable("clubs").set({ timezone: "Pacific/Kiritimati" }).execute(),
  );
  await bookLane(athlete.api, { time: "12:00" });
  await press("Timetable");
  await press("Open hours");
  await press("Save");
  expect(await screen.findByText(/Lane 3 · .* \(club time 12:00\)$/)).toBeOnTheScreen();
});
