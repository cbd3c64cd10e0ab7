import { ApiError } from "../../src/services/api/failure";
import { startBackend } from "./testBackend";

/** A club with one member in each role, the admin of another club, and an admin who has left. */
export const startClub = async (clubFields = {}) => {
  const backend = await startBackend();
  const admin = await backend.addUser("Admin");
  const coach = await backend.addUser("Coach");
  const athlete = await backend.addUser("Athlete");
  const outsider = await backend.addUser("Outsider");
  const leaver = await backend.addUser("Leaver");
  const clubId = await backend.addClub(
    { [admin.id]: "admin", [coach.id]: "coach", [athlete.id]: "athlete", [leaver.id]: "admin" },
    clubFields,
  );
  await backend.addClub({ [outsider.id]: "admin" });
  await leaver.api.leaveClub();
  return { backend, clubId, athlete, coach, admin, outsider, leaver };
};

type TestClub = Awaited<ReturnType<typeof startClub>>;
type Caller = TestClub["admin"];

/** 200, or the status with which the call was refused. */
export const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    (error) => {
      if (error instanceof ApiError && error.failure.kind === "refused")
        return error.failure.status;
      throw error;
    },
  );

/**
 * The statuses that a call gets for athlete, coach, admin, outsider and leaver, in that order.
 * Each caller has a fresh club. `prepare` fills it and gives back the call to make.
 */
export const accessTable = async (
  prepare: (club: TestClub) => Promise<(caller: Caller) => Promise<unknown>>,
) => {
  const statuses: number[] = [];
  for (const name of ["athlete", "coach", "admin", "outsider", "leaver"] as const) {
    const club = await startClub();
    const call = await prepare(club);
    statuses.push(await statusOf(call(club[name])));
  }
  return statuses;
};
