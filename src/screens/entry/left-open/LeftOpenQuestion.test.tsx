import { fireEvent, screen } from "@testing-library/react-native";
import { atTheLine } from "../../../../testing/drivers/atTheLine";
import { press } from "../../../../testing/drivers/renderApp";

const nextDay = async (shots: number[]) => {
  const app = await atTheLine(shots, { decimal: false });
  const { now } = app.phone.platform;
  app.phone.platform.now = () => now() + 86_400_000;
  await app.open();
  return app;
};

test("a session left open asks, and Finish dates its end by its last shot", async () => {
  const { stored } = await nextDay([9]);
  expect(screen.getByText(/^This session's last shot was on /)).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole("button", { name: "Finish" }).at(-1)!);
  await press("Finish session");
  const [{ shots, finishedAt }] = stored().sessions.all();
  expect(finishedAt).toBe(shots[0].at);
});

test("Go on takes the next shots, and does not ask again after a kill", async () => {
  const { open, scores } = await nextDay([9]);
  await press("Go on");
  await open();
  expect(screen.queryByRole("button", { name: "Go on" })).toBeNull();
  await press("8");
  expect(scores()).toEqual([9, 8]);
});
