import type { AmendableRemote } from "../../../types/remote";
import type { ClubRecord } from "../../../validation/contract/clubs";
import { type Action, useAction } from "../../../hooks/useAction";
import { useRemote } from "../../../hooks/useRemote";
import { useServices } from "../../../hooks/useServices";

/** The user's club, or null. The profile is refreshed too, since an admin may have changed it. */
export const useClub = (): AmendableRemote<ClubRecord | null> => {
  const { account } = useServices();
  return useRemote(["club"], async (api) => {
    await account.refreshProfile();
    return account.state.get().profile?.clubId ? api.getClub() : null;
  });
};

/** An action that can change the user's club, role or paid features. */
export const useClubAction = <Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onDone?: () => void,
): Action<Input> => {
  const { account } = useServices();
  // Also after a failure: the server may have made the change and only its reply been lost.
  return useAction((input: Input) => perform(input).finally(account.refreshProfile), onDone);
};
