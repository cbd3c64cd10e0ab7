import { screen } from "@testing-library/react-native";
import { prepareApp, press, type } from "../../../../testing/drivers/renderApp";
import { setupFormSchema } from "./setupForm";

test("pistol starts in whole rings, a typed count is checked, and the choices are remembered", async () => {
  const { open, stored } = await prepareApp();
  await open();
  await press("New session");
  await press("Pistol", "radio");
  await type("Or any count, 10 to 60", "61");
  await press("Start");
  expect(await screen.findByText("Plan 10 to 60 shots.")).toBeOnTheScreen();
  await type("Or any count, 10 to 60", " ２４ ");
  await press("Start");
  const plan = { discipline: "pistol", type: "training", decimal: false, plannedShots: 24 };
  expect(stored().logbook.running()?.session).toMatchObject(plan);

  stored().logbook.discard();
  await open();
  await press("New session");
  await press("Start");
  expect(stored().logbook.running()?.session).toMatchObject(plan);
});

test("an earlier session takes its local time, and one in the future is refused", () => {
  const form = {
    discipline: "rifle",
    type: "match",
    decimal: true,
    plannedShots: "60",
    earlier: true,
    time: "18:30",
  };
  expect(setupFormSchema.parse({ ...form, day: "2020-02-29" })).toMatchObject({
    shotAt: new Date(2020, 1, 29, 18, 30).getTime(),
  });
  for (const day of ["2999-01-01", ""])
    expect(setupFormSchema.safeParse({ ...form, day }).error?.issues[0].message).toBe("pastTime");
});
