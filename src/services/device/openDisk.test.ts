import * as fileSystem from "expo-file-system";
import { AppState } from "react-native";
import { diskNames, openDisk, wipeDisk } from "./openDisk";

jest.mock("react-native-mmkv", () => {
  const phone = jest.requireActual("../../../testing/fakes/mmkvFiles").mmkvFiles();
  return { phone, createMMKV: phone.open };
});

const { phone } = jest.requireMock("react-native-mmkv");

test("leaving the foreground makes a checkpoint, which takes in what is written on leaving", async () => {
  const disk = openDisk("account");
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    if (event === "change") listener("background");
  disk.set("note", "Calm");
  await Promise.resolve();
  phone.cutPower();
  expect(phone.open({ id: "account~copy" }).getString("note")).toBe("Calm");
});

test("the stores that hold anything are listed, until they are wiped", () => {
  openDisk("a@b").set("a", "1");
  for (const name of ["a%40b", "a%40b.crc", "a%40b~copy", "a%40b~copy.crc"])
    (fileSystem as any).files.add(`${fileSystem.Paths.document}/mmkv/${name}`);
  expect(diskNames()).toEqual(["a@b"]);
  wipeDisk("a@b");
  expect(diskNames()).toEqual([]);
});
