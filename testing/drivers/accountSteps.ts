import type { Services } from "../../src/services/services";
import type { Workspace } from "../../src/services/workspace";
import { shotInput } from "../builders/sessionBuilders";
import { SERVER_URL, type TestBackend } from "./testBackend";

/** Signs in on services that are running already, and gives the account's workspace. */
export const signInAt = async (
  services: Services,
  backend: TestBackend,
  email: string,
  url = SERVER_URL,
) => {
  await services.account.requestCode(url, email, "en");
  await services.account.signIn(url, email, backend.codes.get(email)!);
  return services.workspace()!;
};

export const goSolo = async ({ account, workspace }: Services) => {
  account.goSolo();
  await account.saveProfile({ name: "Kim", hand: "left" });
  return workspace()!;
};

export const startRunning = ({ logbook }: Workspace, ...scores: number[]) => {
  logbook.start({
    discipline: "rifle",
    type: "training",
    plannedShots: 10,
    decimal: true,
    hand: "right",
  });
  logbook.add(scores.map(shotInput));
  return logbook.running()!.session;
};

/** Deletes the account from another phone. */
export const deleteElsewhere = async (backend: TestBackend, { api, email }) => {
  await api.requestDeletionCode();
  await api.deleteAccount({ body: { code: backend.codes.get(email) } });
};
