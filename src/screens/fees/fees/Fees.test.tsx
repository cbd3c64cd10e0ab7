import { screen } from "@testing-library/react-native";
import { saveFee } from "../../../../testing/builders/rangeBuilders";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { reconnect } from "../../../../testing/drivers/rangeSteps";
import { press, settle, type } from "../../../../testing/drivers/renderApp";

test("an admin adds a fee as typed, edits it in the same form, and marks it paid", async () => {
  const { athlete } = await openClubApp("admin", "Club");
  const fees = async () => (await athlete.api.listFees({ query: {} })).items;
  await press("Fees");
  await press("Add fee");
  await type("Amount in euros", "1,250");
  await press("Save");
  expect(await screen.findByText("Choose a member.")).toBeOnTheScreen();
  expect(screen.getByText(/thousands or decimals/)).toBeOnTheScreen();
  await press("<b>O'Neil</b>", "checkbox");
  await type("Description", "Pellets");
  await type("Amount in euros", "12,50");
  await press("Save");
  await press(/<b>O'Neil<\/b>, €12.50, Pellets/);
  expect(await fees()).toMatchObject([{ amountCents: 1250 }]);

  await press("Edit");
  expect(await screen.findByLabelText("Amount in euros")).toHaveDisplayValue("12.50");
  await type("Amount in euros", "20");
  await press("Save");
  await press("Mark paid");
  await type("Payment reference", "Cash");
  await press("Save");
  await screen.findByRole("button", { name: "Mark unpaid" });
  await settle();
  expect(await fees()).toMatchObject([{ amountCents: 2000, status: "paid", paymentRef: "Cash" }]);
});

test("one form charges every member, once though its reply is lost", async () => {
  const { user, phone } = await openClubApp("admin", "Club");
  await press("Fees");
  await press("Add fee");
  await type("Description", "Season");
  await type("Amount in euros", "120");
  await press("All members", "checkbox");
  phone.network.fault = "lostReply";
  await press("Save");
  await screen.findByText("Needs connection");
  phone.network.fault = undefined;
  await press("Save");
  expect(await screen.findAllByRole("button", { name: /€120.00, Season/ })).toHaveLength(2);
  await settle();
  expect((await user.api.listClubFees({ query: {} })).items).toHaveLength(2);
});

test("a large club is listed a page at a time, and All members still charges everyone", async () => {
  const { backend, user } = await openClubApp("admin", "Club");
  const code = (await user.api.getClub()).inviteCode!;
  for (let more = 0; more < 100; more++)
    await (await backend.addUser()).api.joinClub({ body: { code } });
  await press("Fees");
  await press("Add fee");
  await type("Description", "Season");
  await type("Amount in euros", "120");
  await press("All members", "checkbox");
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1 + 100);
  await press("Show more");
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1 + 102);
  await press("Save");
  await screen.findAllByText("€120.00");
  expect(await backend.db.selectFrom("fees").select("id").execute()).toHaveLength(102);
});

test("the form of a fee that was deleted meanwhile says so", async () => {
  const { user, athlete, phone } = await openClubApp("admin", "Club");
  const params = await saveFee(user.api, { userId: athlete.id });
  await press("Fees");
  await press(/€12.50/);
  await press("Edit");
  await screen.findByLabelText("Amount in euros");
  await user.api.deleteFee({ params });
  await reconnect(phone);
  expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
});
