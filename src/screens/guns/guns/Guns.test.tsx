import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { saveGun } from "../../../../testing/builders/rangeBuilders";
import { confirm, holdCalls } from "../../../../testing/drivers/rangeSteps";
import { press, settle, type } from "../../../../testing/drivers/renderApp";

test("an admin sends a gun into service from the form that added it", async () => {
  const { user } = await openClubApp("admin", "Club");
  const gun = await saveGun(user.api);
  await press("Guns");
  await press(/Walther 1/);
  await press("Edit");
  await press("In service", "radio");
  await press("Save");
  expect(await screen.findByText("Status: In service")).toBeOnTheScreen();
  expect((await user.api.listGuns({ query: {} })).items).toEqual([{ ...gun, status: "service" }]);
});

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

test("a form that was left open keeps another admin's change of status", async () => {
  const { user, gun } = await editGun();
  await saveGun(user.api, { ...gun, status: "service" });
  await press("Save");
  expect(await screen.findByText("Label: Walther 2")).toBeOnTheScreen();
  expect(screen.getByText("Status: In service")).toBeOnTheScreen();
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
