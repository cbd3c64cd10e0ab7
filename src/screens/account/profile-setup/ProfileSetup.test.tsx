import { screen } from "@testing-library/react-native";
import { prepareApp, press, type } from "../../../../testing/drivers/renderApp";

test("an unfinished profile resumes, needs a name, and then opens the app", async () => {
  const { open, user } = await prepareApp({ name: "" });
  await open();
  await press("Save");
  expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
  await type("Name", " <b>O'Neil</b> ");
  await press("Left", "radio");
  await press("Save");
  expect(await screen.findByRole("button", { name: "New session" })).toBeOnTheScreen();
  expect(await user.api.getProfile()).toMatchObject({
    name: "<b>O'Neil</b>",
    hand: "left",
    unfinished: false,
  });
});
