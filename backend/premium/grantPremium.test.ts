import { startBackend } from "../../testing/drivers/testBackend";
import { grantPremium } from "./grantPremium";

test("an operator grants the tier to one account, however its email is typed", async () => {
  const { db, addUser } = await startBackend();
  const [ann, other] = [await addUser("Ann", "ann@example.org"), await addUser()];
  await grantPremium(db, " Ann@Example.org ", Date.UTC(2040, 0));
  expect((await ann.api.getProfile()).premiumUntil).toBe(Date.UTC(2040, 0));
  expect((await other.api.getProfile()).premiumUntil).toBeNull();
});

test("an unknown email is an error", async () => {
  const { db } = await startBackend();
  await expect(grantPremium(db, "nobody@example.org", 0)).rejects.toThrow("No account");
});
