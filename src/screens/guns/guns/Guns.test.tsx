import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { saveGun } from "../../../../testing/builders/rangeBuilders";
import { confirm, holdCalls, reconnect } from "../../../../testing/drivers/rangeSteps";
import { press, settle, type } from "../../../../testing/drivers/renderApp";

test("a coach logs and removes maintenance, and cannot edit the inventory", async () => {
  await openClubApp("coach", "Club", async ({ db }) => {
    const { id: clubId } = await db.selectFrom("clubs").select("id").executeTakeFirstOrThrow();
    const gun = { id: clubId, clubId, label: "Steyr", kind: "pistol", serial: "1", status: "ok" };
    await db.insertInto("guns").values(gun).execute();
  });
  await press("Guns");
  expect(screen.queryByRole("button", { name: "Add gun" })).toBeNull();
  await press(/Steyr/);
  await press("Maintenance");
  await type("Work done", "New seal");
  await press("Save");
  expect(await screen.findByText("New seal")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  await press(/New seal/);
  await confirm("Delete");
  expect(await screen.findByText("No maintenance logged yet")).toBeOnTheScreen();
});

const editGun = async () => {
  const app = await openClubApp("admin", "Club");
  const gun = await saveGun(app.user.api);
  for (const name of ["Guns", /Walther 1/, "Edit"]) await press(name);
  await settle();
  await type("Label", "Walther 2");
  return { ...app, gun };
};

test("a stale form keeps another admin's status, and replaces their label only once it has shown it", async () => {
  const { user, gun, phone } = await editGun();
  await saveGun(user.api, { ...gun, label: "Walther 9", status: "service" });
  await reconnect(phone);
  await press("Save");
  await screen.findByText(/changed elsewhere meanwhile.\sIt is now: Walther 9/);
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Walther 2");
  await press("Save anyway");
  expect(await screen.findByText("Label: Walther 2")).toBeOnTheScreen();
  expect(screen.getByText("Status: In service")).toBeOnTheScreen();
});

test("a change whose reply was lost can be taken back in the same form", async () => {
  const { user, gun, phone } = await editGun();
  phone.network.fault = "lostReply";
  await press("Save");
  await screen.findByText("Needs connection");
  await reconnect(phone);
  await type("Label", "Walther 1");
  await press("Save");
  await screen.findByText("Label: Walther 1");
  expect(await user.api.getGun({ params: gun })).toEqual(gun);
});

test("a save that fails after its screen was left is still reported", async () => {
  const { phone } = await editGun();
  const release = holdCalls(phone);
  await press("Save");
  await settle();
  await press("Back");
  phone.network.fault = "offline";
  await release();
  expect(await screen.findByText("Not confirmed: Needs connection")).toBeOnTheScreen();
  await settle();
});
