import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { bookLane, MONDAY } from "../../../../testing/builders/rangeBuilders";
import { holdCalls, select } from "../../../../testing/drivers/rangeSteps";
import { press, settle } from "../../../../testing/drivers/renderApp";

test("a row is added beside another admin's, in place of an unanswered try, and each of two quick deletions acts", async () => {
  const { user, phone } = await openClubApp("admin", "Club");
  await press("Timetable");
  await screen.findByText(/always open/);
  await user.api.saveTimetable({ body: { hours: [], closedDates: [MONDAY, "2060-03-02"] } });
  await press("Open hours");
  phone.network.fault = (call) => (call.startsWith("PUT") ? "lostReply" : undefined);
  await press("Save");
  await screen.findByText("Needs connection");
  await settle();
  phone.network.fault = undefined;
  await select("Day", 2);
  await press("Save");
  expect(await screen.findAllByText("Closed")).toHaveLength(6);
  await screen.findByText("2 Mar 2060");

  const release = holdCalls(phone);
  await press("Delete 1 Mar 2060");
  await press("Delete 2 Mar 2060");
  await settle();
  expect(screen.getAllByRole("button", { busy: true })).toHaveLength(2);
  await release();
  await screen.findByText("No closed dates");

  await press("Delete Wednesday 17:00–21:00");
  await screen.findByText(/lanes can be booked at all times/);
  await press("Confirm");
  await screen.findByText(/always open/);
  expect(await user.api.getTimetable()).toEqual({ hours: [], closedDates: [], clashes: [] });
  await settle();
});

test("hours that shut a booking out ask first, and then name it with the club's time", async () => {
  const { athlete } = await openClubApp("admin", "Club", ({ db }) =>
    db.updateTable("clubs").set({ timezone: "Pacific/Kiritimati" }).execute(),
  );
  await bookLane(athlete.api, { time: "12:00" });
  for (const name of ["Timetable", "Open hours", "Save"]) await press(name);
  await screen.findByText(/^Bookings at the times that this closes: 1\./);
  expect((await athlete.api.getTimetable()).hours).toEqual([]);
  await press("Confirm");
  expect(
    await screen.findByText(/at closed times.*O'Neil<\/b> · Lane 3 · .* \(club time 12:00\)$/s),
  ).toBeOnTheScreen();
});
