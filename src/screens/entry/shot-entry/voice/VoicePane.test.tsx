import { act, screen, waitFor } from "@testing-library/react-native";
import { speech } from "expo-speech-recognition";
import * as Speech from "expo-speech";
import { AccessibilityInfo, AppState, Linking } from "react-native";
import { atTheLine } from "../../../../../testing/drivers/atTheLine";
import { press, settle } from "../../../../../testing/drivers/renderApp";
import { appSpeech } from "../../../../services/device/appSpeech";

const { phone } = speech;

const running = (is) => waitFor(() => expect(phone.running).toBe(is));
const say = async (text) => {
  await running(true);
  await act(async () => speech.hear(text, true));
  await settle();
};
const moveApp = (state) =>
  act(async () => {
    AppState.currentState = state;
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([event, listener]) => {
      if (event === "change") listener(state);
    });
  });

const openVoice = async ({ on = true, ...plan } = {}) => {
  const app = await atTheLine([], plan);
  await press("Voice", "tab");
  if (on) await press("Microphone", "switch");
  const session = () => app.stored().logbook.running()!.session;
  return { ...app, session };
};

beforeEach(() => {
  speech.reset();
  AppState.currentState = "active";
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

test("calls are logged, undone and refused, and the keypad works beside them", async () => {
  const { session, scores } = await openVoice();
  await say("nine point four ten point two");
  expect(screen.getByTestId("heard")).toHaveTextContent("> nine point four ten point two");
  expect(screen.getByTestId("call")).toHaveTextContent("9.4 10.2");
  expect(screen.queryByRole("button", { name: "8" })).toBeNull();
  await press("Keys", "switch");
  await press("8");
  await press("7");
  await say("miss");
  await say("yes");
  await say("undo");
  await say("one hundred and four");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Not understood");
  expect(scores()).toEqual([9.4, 10.2, 8.7]);
  expect(session().shots.map((shot) => shot.source)).toEqual(["voice", "voice", "keypad"]);
});

test("a breath with more shots than are left logs none, and undo works at the planned count", async () => {
  const { scores } = await openVoice({ decimal: false });
  await say("9 9 9 9 9 9 9 9 9");
  expect(screen.getByTestId("outcome")).toHaveTextContent("One moment…");
  await say("two o'clock");
  await say("ten ten");
  await say("yes");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Not logged");
  await say("inner ten");
  await say("yes");
  expect(screen.getByTestId("total")).toHaveTextContent("91-1x");
  await say("undo");
  expect(scores()).toHaveLength(9);
});

test("a spoken undo takes a pending ring before it takes a shot", async () => {
  const { scores } = await openVoice();
  await say("10.4");
  await press("Keys", "switch");
  await press("9");
  await say("undo");
  expect(screen.queryByTestId("pending")).toBeNull();
  expect(scores()).toEqual([10.4]);
});

test("the board says what a spoken undo took back, and that one took nothing", async () => {
  await openVoice();
  await say("10.4");
  await say("take it back");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Shot 1 removed: 10.4");
  await say("take it back");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Not undone");
  expect(screen.getByText("There is nothing to undo.")).toBeOnTheScreen();
});

test("a sighter shows as one, and a spoken undo stops where sighting ended", async () => {
  const { session } = await openVoice();
  await press("Sighters", "switch");
  await say("nine one, two o'clock");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Sighter, 2 o'clock");
  await press("Sighters", "switch");
  await say("take it back");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Not undone");
  expect(screen.getByText("Undo stops where sighting begins or ends.")).toBeOnTheScreen();
  await say("ten four");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Logged");
  expect(session()).toMatchObject({ sighters: [{ tenths: 91 }], shots: [{ tenths: 104 }] });
});

test("a spoken ring takes a keyed tenth, and a keyed ring a spoken one", async () => {
  const { scores } = await openVoice();
  await say("nine");
  expect(screen.getByTestId("call")).toHaveTextContent("9._");
  await press("Keys", "switch");
  await press("4");
  await press("10");
  await say("two");
  expect(scores()).toEqual([9.4, 10.2]);
  expect(screen.queryByTestId("pending")).toBeNull();
});

test("a question is logged by a tap, dropped by Undo, and named when it gives way", async () => {
  const { scores } = await openVoice();
  await say("98");
  expect([screen.getByTestId("call"), scores()]).toEqual([screen.getByText("9.8?"), []]);
  await press("Log 9.8");
  await say("97");
  await press("Undo");
  expect(screen.getByTestId("outcome")).toHaveTextContent("9.7 not logged");
  await say("96");
  await say("ten one");
  expect(screen.getByTestId("heard")).toHaveTextContent("9.6 not logged");
  await say("95");
  await press("Keypad", "tab");
  await screen.findByText("9.5 not logged");
  expect(scores()).toEqual([9.8, 10.1]);
});

test("after talk, a correction and an undo name the shot and wait for a yes", async () => {
  const { scores } = await openVoice();
  await say("10.1 9.4");
  await say("good shot");
  await say("correction nine six");
  await press("Change shot 2 from 9.4 to 9.6?");
  await say("ten two");
  await say("two left");
  await say("take it back");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Undo? Shot 3: 10.2");
  await say("yes");
  expect(scores()).toEqual([10.1, 9.6]);
});

test("a direction is stored as an estimate, survives a correction, and is never a shot", async () => {
  const { session } = await openVoice({ decimal: false });
  await say("ten three");
  await say("o'clock");
  expect(screen.getByTestId("outcome")).toHaveTextContent("Logged, 3 o'clock");
  await say("correction nine");
  expect(session().shots).toMatchObject([
    { tenths: 90, estimated: true, position: { x: 375, y: 0 } },
  ]);
  await say("take it back");
  await say("take it back");
  expect(session().shots).toEqual([]);
});

test("a ring that the toggle cuts off logs nothing, and says so", async () => {
  const { scores } = await openVoice();
  await running(true);
  await act(async () => speech.hear("ten"));
  await press("Microphone", "switch");
  await act(async () => speech.hear("ten", true));
  expect(screen.getByTestId("outcome")).toHaveTextContent("Cut off: say it again");
  expect(scores()).toEqual([]);
});

test("shots are read back only on request, with the microphone closed", async () => {
  const { workspace, open } = await atTheLine([]);
  const speak = jest.mocked(Speech.speak).mockClear();
  const listen = async () => {
    await press("Voice", "tab");
    await press("Microphone", "switch");
    await say("9.4");
  };
  await listen();
  expect(speak).not.toHaveBeenCalled();

  workspace.preferences.update({ readBack: true });
  await open();
  await listen();
  expect([speak.mock.calls.map(([words]) => words), phone.running]).toEqual([["9.4"], false]);
  expect(screen.getByTestId("heard")).toHaveTextContent("Microphone closed");
  await act(async () => speak.mock.lastCall![1]!.onDone!());
  await running(true);
});

test("a remembered Voice tab does not switch the microphone on", async () => {
  const { open } = await openVoice();
  await running(true);
  await open();
  expect(await screen.findByRole("switch", { name: "Microphone" })).not.toBeChecked();
  expect([phone.running, phone.starts.length]).toEqual([false, 1]);
});

test("a denied microphone links to settings, leaves the keypad, and clears on return", async () => {
  Object.assign(phone, { granted: false, grantsWhenAsked: false });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const { scores } = await openVoice({ on: false });
  await screen.findByText("Microphone access is denied.");
  await press("10");
  await press("4");
  await press("Settings");
  expect(openSettings).toHaveBeenCalled();
  await moveApp("background");
  phone.granted = true;
  await moveApp("active");
  await screen.findByRole("switch", { name: "Microphone" });
  expect([scores(), phone.asked, phone.starts]).toEqual([[10.4], 1, []]);
});

test("a refusal in mid-match has its banner, and Retry brings the toggle back", async () => {
  await openVoice();
  await running(true);
  await act(async () => speech.fail("service-not-allowed"));
  await screen.findByText("Dictation is off in the device's settings.");
  await press("Retry");
  await press("Microphone", "switch");
  await running(true);
  expect(phone.starts).toHaveLength(2);
});

test("the background, the debrief and the app's own speech pause it; ending sighters does not", async () => {
  const { session, scores } = await openVoice();
  await press("Sighters", "switch");
  await say("8.1");
  await running(true);
  const starts = phone.starts.length;
  await press("Sighters", "switch");
  expect([phone.running, phone.starts.length]).toEqual([true, starts]);

  await act(async () => speech.hear("10"));
  await moveApp("background");
  await act(async () => speech.hear("10.3", true));
  expect(phone.running).toBe(false);
  await moveApp("active");
  await running(true);

  await act(async () => appSpeech.setSpeaking(true));
  expect(phone.running).toBe(false);
  await act(async () => appSpeech.setSpeaking(false));
  await running(true);

  await press("Finish");
  await running(false);
  await press("Back");
  await say("10.3");
  expect([session().sighters.length, scores()]).toEqual([1, [10.3, 10.3]]);
});

test("a call under way is kept when another mode is chosen", async () => {
  const { scores } = await openVoice();
  await running(true);
  await act(async () => speech.hear("9.6"));
  await press("Keypad", "tab");
  await act(async () => speech.fail("client"));
  expect([scores(), phone.running]).toEqual([[9.6], false]);
});

test("the microphone is closed while a screen reader reads out a shot", async () => {
  await openVoice();
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await say("9.4");
  expect(screen.getByTestId("hearing")).toHaveTextContent("Microphone closed");
  expect(phone.running).toBe(false);
  await running(true);
});

test("an echo of Not understood is not announced again", async () => {
  await openVoice();
  await say("good shot");
  await say("not understood");
  const announced = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
  expect(announced).toEqual([["Not understood"]]);
});
