import { screen } from "@testing-library/react-native";
import { lens } from "expo-camera";
import { files } from "expo-file-system";
import { recognizeText } from "expo-mlkit-ocr";
import { panelRows, panelWords } from "../../../../../testing/builders/panels";
import { prepareApp, press, settle } from "../../../../../testing/drivers/renderApp";

const SCORES = [104, 98, 76, 109];

const FIRST = [104, 98, 76, 109, 100, 93, 101, 87, 105, 99];
const SECOND = [101, 102, 103, 95, 96, 97, 106, 107, 108, 89];

const openScan = async (plan = {}, keyed: number[] = [], entryMode: any = "scan") => {
  const { workspace, open, stored } = await prepareApp();
  workspace.preferences.update({ scanEnabled: true, entryMode });
  workspace.logbook.start({
    discipline: "rifle",
    type: "match",
    plannedShots: 10,
    decimal: true,
    hand: "right",
    ...plan,
  });
  for (const tenths of keyed) workspace.logbook.add([{ source: "keypad", tenths }]);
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

test("shots are added on Confirm and not on Discard, and a second scan adds none", async () => {
  const shots = await openScan({ decimal: false });
  await scan(panelRows(SCORES));
  expect(screen.getByText("Panel total: 38.7")).toBeOnTheScreen();
  expect(screen.getByText("New total: 36-2x")).toBeOnTheScreen();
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
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

test("a typo is corrected and a missed shot put in, as one step of Undo", async () => {
  const keyed = FIRST.with(2, 96).toSpliced(6, 1);
  const shots = await openScan({}, keyed);
  await scan(panelRows(FIRST));
  expect(screen.getByTestId("scan-changes")).toHaveTextContent(
    "New shots: 7Shot 3: 9.6 becomes 7.6",
  );
  await press("Confirm");
  expect(screen.getByTestId("total")).toHaveTextContent("97.2");
  await press("Undo");
  expect(shots().map(({ tenths }) => tenths)).toEqual(keyed);
});

test("with all planned shots keyed, Scan can still check them", async () => {
  const shots = await openScan({}, FIRST.with(2, 96), "keypad");
  await press("Scan");
  await settle();
  await scan(panelRows(FIRST));
  await press("Confirm");
  expect(shots().map(({ tenths }) => tenths)).toEqual(FIRST);
  await press("Keypad");
  expect(screen.queryByText("Read screen")).toBeNull();
});

test("a later series says where it goes and what is left out, and the first then goes before it", async () => {
  const shots = await openScan({ plannedShots: 60 });
  await scan(panelRows([...FIRST, ...SECOND, ...FIRST.slice(5)]).slice(11));
  expect(screen.getByText("Row 11 will be stored as shot 1.")).toBeOnTheScreen();
  expect(screen.getAllByRole("listitem")[0]).toHaveTextContent("Shot 1: 10.1");
  expect(screen.getByText("Subtotal 11-20: 100.4")).toBeOnTheScreen();
  expect(screen.getByText("Left out, no subtotal: 21-25")).toBeOnTheScreen();
  expect(screen.queryByText(/Panel total/)).toBeNull();
  await press("Confirm");
  await scan(panelRows(FIRST));
  await press("Confirm");
  expect(shots().map(({ tenths }) => tenths)).toEqual([...FIRST, ...SECOND]);
});

test("each failure says why, adds nothing and leaves no photo", async () => {
  const shots = await openScan();
  const expectRefusal = (message) => {
    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect([shots(), files.size]).toEqual([[], 0]);
  };
  await scan(panelRows(SCORES, { total: 388 }));
  expectRefusal("Totals don't match — shots not added");
  await scan(panelRows([...FIRST, ...SECOND, ...SCORES]).slice(-5));
  expectRefusal("Totals don't match — shots not added");
  expect(screen.getByText(/^Scan a whole series/)).toBeOnTheScreen();
  await scan([]);
  expectRefusal("Could not read this screen");
  await scan(undefined);
  expectRefusal("Could not read this screen");
  lens.broken = true;
  await scan([]);
  expectRefusal(/The camera gave no picture/);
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
