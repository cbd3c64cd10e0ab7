import { act, fireEvent, screen } from "@testing-library/react-native";
import { prepareApp, press } from "../../../../testing/drivers/renderApp";
import sv from "../../../i18n/locales/sv/app";

jest.mock("../../../services/device/recogniser", () => ({
  recogniser: jest
    .requireActual("../../../services/device/phoneRecogniser")
    .phoneRecogniser(jest.requireMock("expo-speech-recognition").speech.library, {
      OS: "android",
      Version: 34,
    }),
}));

const { speech } = jest.requireMock("expo-speech-recognition");

const chooseGerman = async () => {
  const app = await prepareApp();
  await app.open();
  await press("Settings", "tab");
  await press(/^Voice/);
  await screen.findByText("English is ready on this device.");
  await act(async () => fireEvent(screen.getByLabelText("Voice language"), "valueChange", "2"));
  await screen.findByText("Deutsch is not downloaded yet.");
  return app;
};

beforeEach(() => speech.reset());

test("a language is chosen and downloaded without the microphone being asked for", async () => {
  speech.phone.granted = false;
  const { stored } = await chooseGerman();
  expect(screen.getByText(/Korrektur, neun Komma vier/)).toBeOnTheScreen();
  await press("Download");
  await screen.findByText("Deutsch is ready on this device.");
  expect([stored().preferences.get().voiceLanguage, speech.phone.asked]).toEqual(["de", 0]);
});

test("a failed download is shown, and one that the system takes over is waited for", async () => {
  await chooseGerman();
  speech.phone.download = "error";
  await press("Download");
  await screen.findByText(/^The download failed/);
  speech.phone.download = "download_scheduled";
  await press("Download");
  await screen.findByText("Downloading Deutsch…");
  speech.phone.installed.push("de-DE");
  expect(await screen.findByText("Deutsch is ready on this device.")).toBeOnTheScreen();
});

test("reading back is off until it is chosen", async () => {
  const { stored } = await chooseGerman();
  expect(stored().preferences.get().readBack).toBe(false);
  await press("On", "radio");
  expect(stored().preferences.get().readBack).toBe(true);
});

test("falling back to English is named in Settings, and says why", async () => {
  const { open, phone } = await prepareApp();
  phone.launch().account.state.update({ language: "sv" });
  await open();
  await press(sv.tabs.Settings.name, "tab");
  await press(new RegExp(`^${sv.settings.voice}.*English`));
  const { notInThisLanguage, ready } = sv.voice.states;
  expect(await screen.findByText(ready.replace("{{language}}", "English"))).toBeOnTheScreen();
  expect(screen.getByText(notInThisLanguage.replace("{{language}}", "Svenska"))).toBeOnTheScreen();
});
