import { createPhone } from "../../testing/drivers/testPhone";
import { startBackend } from "../../testing/drivers/testBackend";
import { seedDemo } from "./seedDemo";

test("each printed email signs in to its role, and Today has every kind of reason", async () => {
  const backend = await startBackend();
  const emails = (await seedDemo(backend)).match(/\S+@example\.org/g)!;
  const apis: any[] = [];
  for (const email of emails)
    apis.push((await createPhone(backend).signIn(email)).workspace()!.api);
  expect(await Promise.all(apis.map((api) => api.getProfile()))).toMatchObject([
    { name: "Demo Athlete", role: "athlete" },
    { name: "Demo Coach", role: "coach" },
    { name: "Demo Admin", role: "admin" },
  ]);

  expect((await apis[0].getClub()).planStatus).toBe("trial");

  const { items } = await apis[1].listToday({ query: { timezone: "UTC" } });
  expect(Object.fromEntries(items.map(({ name, reason }) => [name, reason.code]))).toMatchObject({
    "Demo Athlete": "down",
    "Demo Riser": "up",
    "Demo Newcomer": "first",
    "Demo Absentee": "inactive",
  });
});
