import { useIsFocused } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { useRemoteList } from "../hooks/useRemote";
import { ApiError } from "../services/api/failure";
import { Queries } from "./Queries";

jest.mock("@react-navigation/native", () => ({
  ...jest.requireActual("@react-navigation/native"),
  useIsFocused: jest.fn(),
}));
jest.mock("../hooks/useServices", () => ({
  ...jest.requireActual("../hooks/useServices"),
  useServices: () => ({}),
  useWorkspace: () => ({}),
  useProfile: () => ({}),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

const turn = (state) => {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
};

/** A list of these ids, two to a page. */
const openList = async (ids = ["b", "c", "d"]) => {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const fetch = jest.fn(async (_api, offset) => ({
    items: ids.slice(offset, offset + 2).map((id) => ({ id })),
    next: offset + 2 < ids.length ? offset + 2 : null,
  }));
  const list = renderHook(() => useRemoteList(["list"], fetch), { wrapper: Queries });
  await pass(10);
  const callsIn = async (ms: number) => {
    fetch.mockClear();
    await pass(ms);
    return fetch.mock.calls.length;
  };
  return { ...list, fetch, ids, callsIn };
};

test("a list refreshes only while the app is in front and its screen in view", async () => {
  const { callsIn, rerender } = await openList();
  expect(await callsIn(11_000)).toBe(2);
  turn("background");
  expect(await callsIn(60_000)).toBe(0);
  turn("active");
  await pass(10);
  expect(await callsIn(11_000)).toBe(2);
  jest.mocked(useIsFocused).mockReturnValue(false);
  rerender({});
  expect(await callsIn(60_000)).toBe(0);
});

test("a list that grows between pages shows each row once, and makes no more calls for its length", async () => {
  const { result, ids, callsIn } = await openList();
  ids.unshift("a");
  result.current.more!();
  await pass(10);
  expect(result.current.data!.map(({ id }) => id)).toEqual(["b", "c", "d"]);
  expect(await callsIn(21_000)).toBe(4);
  expect(result.current.data!.map(({ id }) => id)).toEqual(ids);
});

test("one dropped refresh shows no notice, and a lost connection does", async () => {
  const { result, fetch } = await openList();
  const offline = new ApiError({ kind: "offline" });
  fetch.mockRejectedValueOnce(offline);
  await pass(7000);
  expect(result.current.error).toBeUndefined();
  fetch.mockRejectedValue(offline);
  await pass(5000);
  expect(result.current.error).toBe("Needs connection");
  expect(result.current.data).toHaveLength(2);
});
