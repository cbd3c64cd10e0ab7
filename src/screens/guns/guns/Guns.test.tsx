import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { saveGun } from "../../../../testing/builders/rangeBuilders";
import { press, type } from "../../../../testing/drivers/renderApp";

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

test("a coach logs maintenance, and cannot edit the inventory", async () => {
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
});
