import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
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
