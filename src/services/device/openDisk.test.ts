import * as fileSystem from "expo-file-system";
import { createMMKV } from "react-native-mmkv";
import { diskNames, openDisk, wipeDisk } from "./openDisk";

jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV),
}));

const open = () => {
  const disk = openDisk("account");
  disk.set("a", "1");
  disk.set("b", "2");
  return { disk, mmkv: jest.mocked(createMMKV).mock.results.at(-1)!.value };
};

test("a damaged file is to be recovered, not discarded", () => {
  open();
  expect(createMMKV).toHaveBeenCalledWith({ id: "account", recoveryStrategy: "recover-on-error" });
});

test("a removal that the disk refuses throws, and that of a missing key does not", () => {
  const { disk, mmkv } = open();
  mmkv.remove = () => false;
  expect(() => disk.remove("a")).toThrow("Could not remove a");
  expect(() => disk.remove("missing")).not.toThrow();
});

test("the file is cut back once its last key is gone", () => {
  const { disk, mmkv } = open();
  const clearAll = jest.spyOn(mmkv, "clearAll");
  disk.remove("a");
  expect([disk.get("b"), clearAll.mock.calls.length]).toEqual(["2", 0]);
  disk.remove("b");
  expect(clearAll).toHaveBeenCalledTimes(1);
});

test("a scrub compacts the file, overwrites a page beyond its values, and keeps them", () => {
  const { disk, mmkv } = open();
  const [trim, set] = [jest.spyOn(mmkv, "trim"), jest.spyOn(mmkv, "set")];
  disk.scrub!();
  expect(trim.mock.invocationCallOrder[0]).toBeLessThan(set.mock.invocationCallOrder[0]);
  expect(String(set.mock.calls[0][1]).length).toBeGreaterThan(16_384);
  expect(disk.keys().map(disk.get)).toEqual(["1", "2"]);
});

test("the stores that hold anything are listed, until they are wiped", () => {
  const { mmkv } = open();
  jest.mocked(createMMKV).mockReturnValue(mmkv);
  for (const name of ["a%40b", "a%40b.crc"])
    (fileSystem as any).files.add(`${fileSystem.Paths.document}/mmkv/${name}`);
  expect(diskNames()).toEqual(["a@b"]);
  wipeDisk("a@b");
  expect([diskNames(), mmkv.getAllKeys()]).toEqual([[], []]);
});
