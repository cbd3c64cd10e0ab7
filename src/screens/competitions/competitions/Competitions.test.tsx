import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { press, type } from "../../../../testing/drivers/renderApp";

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
