import type { BackendProcess } from "./backendProcess";
import { addUser } from "./steps";

type User = Awaited<ReturnType<typeof addUser>>;

/** A club made over REST, and its owner. */
export const foundClub = async (backend: BackendProcess, name = "Test club") => {
  const owner = await addUser(backend, { name: "Owner" });
  const club = await owner.api.createClub({ body: { name, lanes: 10, timezone: "Europe/Berlin" } });
  const code = club.inviteCode!;
  const admit = async (user: User, role: "athlete" | "coach" = "athlete") => {
    await user.api.joinClub({ body: { code } });
    await owner.api.setMemberRole({ params: { id: user.id }, body: { role } });
  };
  return { owner, code, admit };
};
