import { screen } from "@testing-library/react-native";
import { prepareApp, press } from "../../../../testing/drivers/renderApp";

const openOffers = async (options = {}) => {
  const app = await prepareApp(options);
  await app.open();
  await press("Stats", "tab");
  await press("See offers");
  return app;
};

test("a test purchase unlocks Stats", async () => {
  await openOffers();
  await press("Restore purchases");
  expect(await screen.findByText("This account has no current purchase.")).toBeOnTheScreen();
  await press("Test purchase: one month");
  expect(await screen.findByText(/^Paid until: \d/)).toBeOnTheScreen();
  await press("Back");
  expect(await screen.findByRole("tab", { name: "Trend" })).toBeOnTheScreen();
});

test("a purchase that did not reach the server says so, and can be restored", async () => {
  const { phone } = await openOffers();
  await screen.findByRole("button", { name: "Test purchase: one year" });
  phone.network.fault = "offline";
  await press("Test purchase: one year");
  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  expect(screen.getByText("Status: Free")).toBeOnTheScreen();
  phone.network.fault = undefined;
  await press("Restore purchases");
  expect(await screen.findByText("Status: Paid")).toBeOnTheScreen();
});

test("a purchase that the server refused cannot be restored", async () => {
  const { backend } = await openOffers();
  await screen.findByRole("button", { name: "Test purchase: one year" });
  backend.config.localBilling = false;
  await press("Test purchase: one year");
  await screen.findAllByText(/^This server takes no purchases/);
  backend.config.localBilling = true;
  await press("Restore purchases");
  expect(await screen.findByText("This account has no current purchase.")).toBeOnTheScreen();
  expect(screen.getByText("Status: Free")).toBeOnTheScreen();
});

test("a server that takes no purchases offers none", async () => {
  await openOffers({ before: ({ config }) => (config.localBilling = false) });
  expect(await screen.findByText(/^This server takes no purchases/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Test purchase/ })).toBeNull();
});

test("a member of a trial club is not asked to buy", async () => {
  const { open } = await prepareApp({
    before: ({ addClub }, { id }) =>
      addClub({ [id]: "admin" }, { trialEndsAt: Date.now() + 3_600_000 }),
  });
  await open();
  await press("Settings", "tab");
  await press("Subscription: Paid");
  expect(screen.getByText("Your club's plan includes the paid features.")).toBeOnTheScreen();
  expect(screen.queryByText("Offers")).toBeNull();
});
