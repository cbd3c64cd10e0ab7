import { screen } from "@testing-library/react-native";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { atTheLine } from "../../../../testing/drivers/atTheLine";
import { press, type } from "../../../../testing/drivers/renderApp";
import { editFields, editFormSchema } from "./editForm";

test("nothing changes before Save, a refusal says why, losing tenths is asked about, and Setup follows", async () => {
  const { stored, scores } = await atTheLine([10.4, [3, 0]]);
  for (const name of ["Session", "Edit session"]) await press(name);
  await press("Pistol", "radio");
  expect(screen.getByText(/^The discipline cannot change/)).toBeOnTheScreen();
  for (const name of ["Rifle", "Match", "Whole rings", "4"]) await press(name, "radio");
  await type("Planned shots", "5");
  await press("Save");
  // Under the field, and beside Save.
  expect(await screen.findAllByText("Plan 10 to 60 shots.")).toHaveLength(2);
  await type("Planned shots", "40");
  expect(screen.queryByText("Plan 10 to 60 shots.")).toBeNull();
  await press("Save");
  expect(await screen.findByText(/20\.2 becomes 19-1x/)).toBeOnTheScreen();
  expect(scores()).toEqual([10.4, 9.8]);
  await press("Confirm");
  expect(scores()).toEqual([10, 9]);
  expect(stored().logbook.running()!.session).toMatchObject({
    type: "match",
    plannedShots: 40,
    feeling: 4,
  });
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  expect(stored().preferences.get().lastPlan).toEqual({
    discipline: "rifle",
    type: "match",
    plannedShots: 40,
    decimal: false,
  });
});

test("the form gives only what was changed, keeps a note that arrived, and takes no time in the future", () => {
  const session = buildSession([9], { startedAt: new Date(2020, 1, 29, 18, 30, 17).getTime() });
  const parse = (changes, current = session) =>
    editFormSchema(session, current).safeParse({ ...editFields(session), ...changes });
  expect(parse({ note: "Calm", plannedShots: " 10" }).data).toEqual({ note: "Calm" });
  const synced = { ...session, note: "Cold" };
  expect(parse({}, synced).data).toEqual({});
  expect(parse({ note: "Calm" }, synced).data).toEqual({ note: "Cold\n\nCalm" });
  expect(parse({ note: "x".repeat(4000) }, synced).error?.issues).toMatchObject([
    { path: ["note"] },
  ]);
  expect(parse({ day: "2021-03-01" }).data).toEqual({
    startedAt: new Date(2021, 2, 1, 18, 30).getTime(),
  });
  expect(parse({ day: "2999-01-01" }).error?.issues).toMatchObject([
    { path: ["day"], message: "pastTime" },
  ]);
  expect(parse({ time: "" }).error?.issues).toMatchObject([{ path: ["time"] }]);
});
