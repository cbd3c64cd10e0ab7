import type { ReactElement } from "react";
import { useProfile } from "../../hooks";
import { useClub } from "../../hooks/useClub";
import { ClubMenu } from "./ClubMenu";
import { JoinClub } from "./JoinClub";

export const Club = (): ReactElement => {
  const { club } = useProfile();
  const remote = useClub();
  return club ? <ClubMenu club={club} remote={remote} /> : <JoinClub />;
};
