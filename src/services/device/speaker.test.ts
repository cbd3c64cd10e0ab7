import * as Speech from "expo-speech";
import { appSpeech } from "./appSpeech";
import { speaker } from "./speaker";

const say = () => {
  speaker.say("Start.", "de");
  return jest.mocked(Speech.speak).mock.lastCall![1] as any;
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test.each(["onDone", "onStopped", "onError"])("the app counts as speaking until %s", (end) => {
  const call = say();
  call.onStart();
  jest.advanceTimersByTime(4000);
  expect([call.language, appSpeech.isSpeaking()]).toEqual(["de", true]);
  call[end]();
  expect(appSpeech.isSpeaking()).toBe(false);
});

test("voice entry hears again where speech never starts, or never ends", () => {
  say();
  expect(appSpeech.isSpeaking()).toBe(true);
  jest.advanceTimersByTime(2000);
  expect(appSpeech.isSpeaking()).toBe(false);
  say().onStart();
  jest.advanceTimersByTime(10_000);
  expect(appSpeech.isSpeaking()).toBe(false);
});

test("the end of a replaced call does not end the next", () => {
  const first = say();
  say();
  first.onStopped();
  expect(appSpeech.isSpeaking()).toBe(true);
  speaker.hush();
  expect(appSpeech.isSpeaking()).toBe(false);
});

test("an iPhone speaks outside the app's audio session, which its silent switch mutes", () => {
  expect(say().useApplicationAudioSession).toBe(false);
});
