import { screen, waitFor } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import {
  bookLane,
  MONDAY,
  saveCompetition,
  seedCompetition,
} from "../../../../testing/builders/rangeBuilders";
import { storeSession } from "../../../../testing/builders/storeSession";
import { confirm, holdCalls } from "../../../../testing/drivers/rangeSteps";
import { press, settle, type } from "../../../../testing/drivers/renderApp";

test("an admin creates, fills and seeds a competition, then types and clears a total", async () => {
  await openClubApp("admin", "Club");
  await press("Competitions");
  await press("Add competition");
  await type("Name", "Spring cup");
  await press("Save");
  await press("Seed");
  expect(await screen.findByText("Register at least one entrant first.")).toBeOnTheScreen();
  await press("Register entrants");
  await press("<b>O'Neil</b>", "checkbox");
  await screen.findByRole("checkbox", { checked: true });
  await press("Done");
  expect(screen.queryByText("Register at least one entrant first.")).toBeNull();
  await press("Seed");

  await press("<b>O'Neil</b>, Lane 1");
  await type("Total", "655");
  await press("Save");
  expect(await screen.findByText("Type a total from 0 to 654.")).toBeOnTheScreen();
  await type("Total", "616,4");
  await press("Save");
  await press("<b>O'Neil</b>, 616.4, Lane 1");
  expect(screen.getByText("Status: Live")).toBeOnTheScreen();
  await type("Total", " ");
  await press("Save");
  expect(await screen.findByRole("button", { name: "<b>O'Neil</b>, Lane 1" })).toBeOnTheScreen();
});

test("seeding shows the average and the clash, can be taken back, and closing counts missing totals", async () => {
  const { user, athlete } = await openClubApp("admin", "Club", (backend, athlete) =>
    storeSession(backend, athlete, { score: 10.3 }),
  );
  await saveCompetition(user.api, { entrants: [athlete.id, user.id] });
  await bookLane(athlete.api, { lane: 2, time: "10:30" });
  for (const name of ["Competitions", /Spring cup/, "Seed"]) await press(name);
  expect(await screen.findByText(/clash with the relays.*O'Neil<\/b> · Lane 2/s)).toBeOnTheScreen();
  await press("Back");
  await confirm("Return to draft");
  await press("Seed");
  await press("<b>O'Neil</b>, Lane 1 · Average 10.30");
  await type("Total", "616");
  await press("Save");
  await confirm("Close competition", /^Entrants without a total: 1\./);
  expect(await screen.findByText("Status: Closed")).toBeOnTheScreen();
});

test("ticks show as they are answered, a closed day asks first, and only the latest outcome shows", async () => {
  const { user, phone } = await openClubApp("admin", "Club");
  const params = await saveCompetition(user.api);
  await user.api.saveTimetable({ body: { hours: [], closedDates: [MONDAY] } });
  for (const name of ["Competitions", /Spring cup/, "Register entrants"]) await press(name);
  await screen.findByRole("checkbox", { name: "Shooter" });
  const release = holdCalls(phone);
  for (const name of ["Shooter", "<b>O'Neil</b>"]) await press(name, "checkbox");
  await settle();
  expect(screen.getAllByRole("checkbox", { busy: true })).toHaveLength(2);
  const releaseFetches = holdCalls(phone);
  await release();
  await waitFor(() => expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2));
  await releaseFetches();

  for (const name of ["Done", "Seed"]) await press(name);
  await screen.findByText(/range closed for all or part of these relays/);
  await user.api.seedCompetition({ params });
  await press("Confirm");
  await screen.findByText(/already been seeded/);
  await confirm("Return to draft");
  await screen.findByText("Status: Draft");
  expect(screen.queryByText(/already been seeded/)).toBeNull();
});

test("a Result saved untouched keeps another's total, which is why there is no way back to draft", async () => {
  const { user, athlete } = await openClubApp("admin", "Club");
  const { id } = await seedCompetition(user.api, { entrants: [athlete.id] });
  for (const name of ["Competitions", /Spring cup/, "Scoreboard", /Lane 1/]) await press(name);
  const [entry] = (await user.api.listEntries({ params: { id }, query: { order: "rank" } })).items;
  await user.api.saveEntryTotal({ params: { id, entryId: entry.id }, body: { total: 6205 } });
  await press("Save");
  await screen.findByRole("button", { name: /620\.5, Lane 1/ });
  await settle();
  await press("Back");
  expect(await screen.findByText(/first clear every total/)).toBeOnTheScreen();
});
