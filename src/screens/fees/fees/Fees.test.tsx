import { act, fireEvent, screen } from "@testing-library/react-native";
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

test("a charge whose reply was lost ends as the form last showed, and a second names who has it", async () => {
  const { user, phone } = await openClubApp("admin", "Club");
  const charged = async () => (await user.api.listClubFees({ query: {} })).items;
  const chargeAll = async () => {
    await press("Add fee");
    await type("Description", "Season");
    await type("Amount in euros", "120");
    await press("All members", "checkbox");
  };
  await press("Fees");
  await chargeAll();
  phone.network.fault = "lostReply";
  await press("Save");
  await screen.findByText("Needs connection");
  phone.network.fault = undefined;
  await press("Shooter", "checkbox");
  await press("Save");
  await screen.findByRole("button", { name: /€120.00, Season/ });
  expect(await charged()).toMatchObject([{ userName: "<b>O'Neil</b>" }]);

  await chargeAll();
  await press("Save");
  await screen.findByText("Left out, since they already have this fee: <b>O'Neil</b>");
  await press("Close");
  await screen.findByRole("button", { name: /^Shooter, €120.00/ });
  await settle();
  expect(await charged()).toHaveLength(2);
});

test("stale screens erase neither new instructions nor a payment", async () => {
  const { user, athlete, phone } = await openClubApp("admin", "Club");
  const params = await saveFee(user.api, { userId: athlete.id });
  await athlete.api.reportFeePaid({ params });
  for (const name of ["Fees", "How to pay"]) await press(name);
  await screen.findByLabelText("Instructions for members");
  await user.api.saveFeeInstructions({ body: { text: "New IBAN" } });
  await press("Save");
  await settle();
  expect(await user.api.getFeeInstructions()).toEqual({ text: "New IBAN" });

  for (const name of [/€12.50/, "Mark unpaid"]) await press(name);
  const paid = await user.api.markFee({ params, body: { paid: true, paymentRef: "Bank 17" } });
  await reconnect(phone);
  await act(async () =>
    fireEvent.press(screen.getAllByRole("button", { name: "Mark unpaid" }).at(-1)),
  );
  await screen.findByText(/changed elsewhere meanwhile/);
  await settle();
  expect(await user.api.getFee({ params })).toEqual(paid);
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
