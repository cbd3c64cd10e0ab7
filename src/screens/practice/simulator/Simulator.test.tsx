import { screen } from "@testing-library/react-native";
import * as Speech from "expo-speech";
import { confirm } from "../../../../testing/drivers/rangeSteps";
import { prepareApp, press, settle } from "../../../../testing/drivers/renderApp";
import { appSpeech } from "../../../services/device/appSpeech";

const lastCall = () => jest.mocked(Speech.speak).mock.lastCall?.[0];

test("a pistol final is logged in decimals, goes on meanwhile, and holds after its step", async () => {
  const { backend, open, stored } = await prepareApp();
  await open();
  await press("Simulator");
  await press("Final", "radio");
  await press("Pistol", "radio");
  await press("Start");
  expect(screen.getByText("Take your positions.")).toBeOnTheScreen();
  expect(lastCall()).toBe("Take your positions.");

  await press("Log shots");
  backend.clock.offset += 60_000;
  await press("9");
  await press("8");
  expect(screen.getByRole("timer")).toHaveTextContent(/^(Ready|Sighting)\d:\d\d$/);
  await press("Back");
  await press("Pause");
  expect(stored().logbook.running()?.session).toMatchObject({
    discipline: "pistol",
    type: "match",
    decimal: true,
    plannedShots: 24,
    sighters: [{ tenths: 98 }],
    shots: [],
  });
  expect(lastCall()).toBe("Preparation and sighting time. Start.");
  expect(screen.getByText("Pausing after this step")).toBeOnTheScreen();

  backend.clock.offset += 3_600_000;
  expect(await screen.findByText("Paused")).toBeOnTheScreen();
  expect(lastCall()).toBe("Stop. Unload.");
  await press("Resume");
  expect(screen.getByText("Wait")).toBeOnTheScreen();
  backend.clock.offset += 3_600_000;
  await press("Close");
  expect(lastCall()).toBe("Results are final.");
  expect(screen.getByRole("radio", { name: "Final" })).toBeOnTheScreen();
});

test("the Log tab shows a programme that a kill cut short, and signing out ends it", async () => {
  const { backend, phone, workspace, open } = await prepareApp();
  await open();
  await press("Simulator");
  await press("Start");
  backend.clock.offset += 1_000_000;
  await open();
  await press(/^Simulator, 7[23]:\d\d, Match$/);
  expect(screen.getByText("Match firing. Start.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Pause" })).toBeNull();
  await press("Back");
  await press("Settings", "tab");
  await confirm("Sign out");
  await settle();
  expect(phone.disks.get(workspace.name)!.get("simulator")).toBeUndefined();
  expect(appSpeech.isSpeaking()).toBe(false);
});
