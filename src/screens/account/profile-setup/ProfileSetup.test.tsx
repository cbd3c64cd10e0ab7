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

test("a half-done setup keeps its typing, and undoes nothing that another phone has finished", async () => {
  const { open, user } = await prepareApp({ name: "" });
  await open();
  await type("Name", "Kim Lee");
  await user.api.saveProfile({ body: { name: "Kim", discipline: "pistol", hand: "left" } });
  await open();
  await press("Save");
  expect(await screen.findByText(/Kim · Pistol · Left/)).toBeOnTheScreen();
  await press("Save anyway");
  await screen.findByRole("button", { name: "New session" });
  expect(await user.api.getProfile()).toMatchObject({
    name: "Kim Lee",
    discipline: "pistol",
    hand: "left",
  });
});

test("a half-filled profile outlasts a kill, and Back asks before it signs out", async () => {
  const { open } = await prepareApp({ name: "" });
  await open();
  await type("Name", "Kim");
  await press("Left", "radio");
  await open();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kim");
  expect(screen.getByRole("radio", { name: "Left" })).toBeChecked();
  await press("Back");
  await press("Cancel");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kim");
  await press("Back");
  await press("Sign out");
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("an edit leaves alone what another phone has changed meanwhile", async () => {
  const { open, user } = await prepareApp();
  await open();
  await press("Settings", "tab");
  await press("Profile: Shooter");
  await user.api.saveProfile({ body: { name: "Kim", language: "de" } });
  await press("Left", "radio");
  await press("Save");
  await screen.findByRole("button", { name: "Profile: Kim" });
  expect(await user.api.getProfile()).toMatchObject({ name: "Kim", language: "de", hand: "left" });
});
