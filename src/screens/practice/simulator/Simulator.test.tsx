import { act, render, screen } from "@testing-library/react-native";
import * as Speech from "expo-speech";
import { prepareApp, press } from "../../../../testing/drivers/renderApp";
import { ServicesContext } from "../../../hooks";
import { useSimulator } from "../../../hooks/useSimulator";
import { stepsOf } from "../../../rules/simulator/programmes";
import { appSpeech } from "../../../services/device/appSpeech";
import { SimulatorClock } from "../../entry/shot-entry/SimulatorClock";

const lastCall = () => jest.mocked(Speech.speak).mock.lastCall?.[0];

test("a final goes on while a session is logged, and holds after its step", async () => {
  const { backend, open, stored } = await prepareApp();
  await open();
  await press("Simulator");
  await press("Final", "radio");
  await press("Start");
  expect(screen.getByText("Take your positions.")).toBeOnTheScreen();
  expect(lastCall()).toBe("Take your positions.");

  await press("Log shots");
  await press("Start");
  backend.clock.offset += 60_000;
  await press("9");
  await press("8");
  await press("Back");
  await press("Pause");
  expect(stored().logbook.running()?.session.shots).toHaveLength(1);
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

test("the small clock shows while a programme runs, which ends at sign-out", async () => {
  const { phone } = await prepareApp();
  const services = phone.launch();
  let simulator;
  const Remote = () => void ([, simulator] = useSimulator());
  render(
    <ServicesContext value={services}>
      <Remote />
      <SimulatorClock />
    </ServicesContext>,
  );
  expect(screen.queryByRole("timer")).toBeNull();
  act(() => simulator.start(stepsOf("qualification", "rifle")));
  expect(screen.getByRole("timer")).toHaveTextContent("Sighting15:00");
  await act(() => services.account.signOut());
  expect(screen.queryByRole("timer")).toBeNull();
  expect(appSpeech.isSpeaking()).toBe(false);
});
