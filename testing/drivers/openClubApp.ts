import { prepareApp, press } from "./renderApp";
import type { TestBackend } from "./testBackend";

/** The app open on a tab, for a user with this role in a club that also has one athlete. */
export const openClubApp = async (
  role: "athlete" | "coach" | "admin",
  tab: string,
  fill?: (backend: TestBackend, athlete: { id: string }) => Promise<unknown>,
) => {
  let athlete!: Awaited<ReturnType<TestBackend["addUser"]>>;
  const app = await prepareApp({
    before: async (backend, user) => {
      athlete = await backend.addUser("<b>O'Neil</b>");
      const owner = role === "admin" ? user : await backend.addUser("Owner");
      await backend.addClub({ [owner.id]: "admin", [user.id]: role, [athlete.id]: "athlete" });
      await fill?.(backend, athlete);
    },
  });
  await app.open();
  await press(tab, "tab");
  return { ...app, athlete };
};
