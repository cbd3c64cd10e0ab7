import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { holdAwake } from "./holdAwake";
import { onForeground } from "./onForeground";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("./onForeground", () => ({ onForeground: jest.fn(() => jest.fn()) }));

test("the hold is asked for again in the foreground, and each one is released", async () => {
  const release = holdAwake();
  const { calls, results } = jest.mocked(onForeground).mock;
  calls[0][0]();
  release();
  await Promise.resolve();
  const asked = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(asked).toHaveLength(2);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(asked);
  expect(results[0].value).toHaveBeenCalled();
});
