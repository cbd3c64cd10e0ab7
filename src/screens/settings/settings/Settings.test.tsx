import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Directory, File } from "expo-file-system";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { prepareApp, press, settle } from "../../../../testing/drivers/renderApp";

test("changes are kept over a new launch", async () => {
  const { open } = await prepareApp();
  await open();
  await press("Settings", "tab");
  await press("Keypad thumb: Right");
  await press("Scan (beta, SIUS screens only)", "switch");
  await open();
  await press("Settings", "tab");
  expect(screen.getByRole("button", { name: "Keypad thumb: Left" })).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: /^Scan/ })).toBeChecked();
});

test("the language changes without a restart, and only it goes into the profile", async () => {
  const { open, user } = await prepareApp();
  await open();
  await press("Settings", "tab");
  await user.api.saveProfile({ body: { name: "Kim", hand: "left" } });
  await press("Language: English");
  await act(async () => fireEvent(screen.getByLabelText("Language"), "valueChange", "1"));
  expect(await screen.findByRole("button", { name: "Sprache: Deutsch" })).toBeOnTheScreen();
  await settle();
  expect(await user.api.getProfile()).toMatchObject({ language: "de", name: "Kim", hand: "left" });
});

test("the other phones are signed out, and this one stays", async () => {
  const { open, user, stored } = await prepareApp();
  await open();
  await press("Settings", "tab");
  await press("Sign out other phones");
  await press("Confirm");
  await screen.findByText("Your other phones are signed out.");
  await expect(user.api.getProfile()).rejects.toThrow("signedOut");
  expect((await stored().api.getProfile()).id).toBe(user.id);
});

test.each(["Stats", "Goals"])("%s fetches what another phone has logged", async (place) => {
  const { open, user, stored } = await prepareApp();
  await open();
  const record = buildSession([9.5], { userId: user.id });
  await user.api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
  await press(place, place === "Stats" ? "tab" : "button");
  await settle();
  expect(stored().sessions.all()).toHaveLength(1);
});

describe("Export CSV", () => {
  // These work in steps on timers, which `findBy` may wait for but `act` would end in the midst of.
  const begin = (name) => fireEvent.press(screen.getByRole("button", { name }));
  const exportInto = async (pick) => {
    const { open, phone, user, workspace } = await prepareApp();
    workspace.sessions.save(buildSession([9.5], { userId: user.id }));
    Directory.pickDirectoryAsync = pick;
    await open();
    await press("Settings", "tab");
    begin("Export CSV");
    await waitFor(() => expect(screen.queryByText(/Loading/)).toBeNull());
    await settle();
    return { open, phone, sessions: workspace.sessions };
  };
  const folderWith = (file) => async () => ({
    createFile: (name, type) => Object.assign(file, { name, type }),
  });

  test("writes into the folder that the user picks, and Import CSV brings a wiped log back", async () => {
    const file = { write: jest.fn() };
    const { open, phone, sessions } = await exportInto(folderWith(file));
    expect(screen.getByText("Sessions exported: 1")).toBeOnTheScreen();
    expect(file).toMatchObject({
      name: expect.stringMatching(/^shot-log-.+\.csv$/),
      type: "text/csv",
    });
    expect(file.write).toHaveBeenCalledWith(expect.stringContaining(",9.5,"));

    const importText = async (text) => {
      Object.assign(File, {
        pickFileAsync: async () => ({ result: { size: 1, text: async () => text } }),
      });
      begin("Import CSV");
    };
    const [[text]] = file.write.mock.calls;
    const [{ id, ...before }] = sessions.all();
    sessions.delete(id);
    await open();
    await press("Settings", "tab");
    await importText(text.replace(",9.5,", ",11,"));
    await screen.findByText("Row 2: “11” is not a shot's score from 0 to 10.9.");
    await press("Close");
    await importText(text);
    await screen.findByText("Shots: 1");
    begin("Add");
    await screen.findByText("Sessions added: 1");
    expect(phone.launch().workspace()!.sessions.all()).toMatchObject([
      { ...before, shots: [{ tenths: 95 }] },
    ]);
    await settle();
  });

  test("says so when the write fails, and leaves no half file", async () => {
    const file = { delete: jest.fn(), write: () => JSON.parse("") };
    await exportInto(folderWith(file));
    expect(screen.getByText(/^The file was not saved/)).toBeOnTheScreen();
    expect(file.delete).toHaveBeenCalled();
  });

  test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
    "%s is no failure",
    async (code) => {
      await exportInto(() => Promise.reject({ code }));
      expect(screen.queryByRole("alert")).toBeNull();
    },
  );
});

test("signing out from a server that has refused the token warns that it may cut the user off", async () => {
  const { backend, open } = await prepareApp();
  await backend.db.deleteFrom("tokens").execute();
  await open();
  await press("Settings", "tab");
  await press("Sign out");
  expect(screen.getByText(/^Sign in again first/)).toBeOnTheScreen();
});
