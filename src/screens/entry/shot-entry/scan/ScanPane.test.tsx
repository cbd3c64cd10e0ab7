import { screen } from "@testing-library/react-native";
import { lens } from "expo-camera";
import { files } from "expo-file-system";
import { recognizeText } from "expo-mlkit-ocr";
import { panelRows, panelWords } from "../../../../../testing/builders/panels";
import { prepareApp, press, settle } from "../../../../../testing/drivers/renderApp";

const SCORES = [104, 98, 76, 109];

const openScan = async (plan = {}) => {
  const { workspace, open, stored } = await prepareApp();
  workspace.preferences.update({ scanEnabled: true, entryMode: "scan" });
  workspace.logbook.start({
    discipline: "rifle",
    type: "match",
    plannedShots: 10,
    decimal: true,
    hand: "right",
    ...plan,
  });
  await open();
  await settle();
  return () => stored().logbook.running()!.session.shots;
};

const scan = async (rows) => {
  jest.mocked(recognizeText).mockImplementation(async (uri): Promise<any> => {
    if (!rows || !files.has(uri)) throw new Error("Text recognition failed");
    const elements = panelWords(rows).map(({ text, ...boundingBox }) => ({ text, boundingBox }));
    return { blocks: [{ lines: [{ elements }] }] };
  });
  await press("Read screen");
  await settle();
};

test("shots are added on Confirm and not on Discard, and a second scan warns", async () => {
  const shots = await openScan({ decimal: false });
  await scan(panelRows(SCORES));
  expect(screen.getByText("Panel total: 38.7")).toBeOnTheScreen();
  expect(screen.getByText("To be added: 36")).toBeOnTheScreen();
  expect(files.size).toBe(0);
  await press("Discard");
  expect(shots()).toEqual([]);

  await scan(panelRows(SCORES));
  await press("Confirm");
  expect(shots().map(({ tenths, innerTen, source }) => [tenths, innerTen, source])).toEqual([
    [100, true, "scan"],
    [90, false, "scan"],
    [70, false, "scan"],
    [100, true, "scan"],
  ]);
  await scan(panelRows(SCORES));
  expect(screen.getByText(/already in this session/)).toBeOnTheScreen();
});

test("each failure says why, adds nothing and leaves no photo", async () => {
  const shots = await openScan();
  const expectRefusal = (message) => {
    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect([shots(), files.size]).toEqual([[], 0]);
  };
  await scan(panelRows(SCORES, { total: 388 }));
  expectRefusal("Totals don't match — shots not added");
  await scan([]);
  expectRefusal("Could not read this screen");
  await scan(undefined);
  expectRefusal("Could not read this screen");
  lens.broken = true;
  await scan([]);
  expectRefusal(/The camera gave no picture/);
});

test("more shots than planned cannot be confirmed", async () => {
  await openScan();
  await scan(panelRows([...SCORES, ...SCORES, ...SCORES]));
  expect(screen.getByRole("alert")).toHaveTextContent(/more shots than this session has left/);
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

test("launch sweeps a photo that a kill left, and a refused camera leads to the settings", async () => {
  files.add("file:///cache/Camera/left.jpg");
  Object.assign(lens, { status: "undetermined", allows: false });
  await openScan();
  expect(files.size).toBe(0);
  await press("Allow camera");
  expect(screen.getByRole("alert")).toHaveTextContent(/The camera is not allowed/);
  expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
});
