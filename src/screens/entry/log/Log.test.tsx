import { fireEvent, screen } from "@testing-library/react-native";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { prepareApp, press } from "../../../../testing/drivers/renderApp";
import { atTheLine } from "../../../../testing/drivers/atTheLine";

test("discarding the running session asks first", async () => {
  const { scores } = await atTheLine([9.5, 9.6]);
  await press("Back");
  await press("Discard");
  expect(screen.getByText(/Discard this session and its 2 shots\?/)).toBeOnTheScreen();
  expect(scores()).toHaveLength(2);
  fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);
  expect(scores()).toBeUndefined();
  expect(screen.getByText("No sessions yet — start your first")).toBeOnTheScreen();
});

test("a free user's Log reaches back no further than History", async () => {
  const { workspace, open } = await prepareApp();
  const startedAt = Date.now() - 50 * 86_400_000;
  workspace.sessions.put(buildSession([9], { userId: workspace.userId, startedAt }), {
    mark: "synced",
    editedAt: startedAt,
  });
  await open();
  expect(await screen.findByText(/in the last 30 days/)).toBeOnTheScreen();
  expect(screen.queryByText("Latest")).toBeNull();
});
