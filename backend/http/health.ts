import { Outage } from "./outage";
import type { Resource } from "./route";

export const health: Resource = ({ server, db }) => {
  server.get("/health", async () => {
    try {
      await db.selectFrom("users").select("id").limit(1).execute();
    } catch (error) {
      throw new Outage("databaseFailed", "The database does not answer", error);
    }
    return { status: "ok" };
  });
};
