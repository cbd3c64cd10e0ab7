import type { ReactElement } from "react";
import { useClub } from "../hooks/useClub";
import { useProfile } from "../../../hooks";
import { ClubMenu } from "./ClubMenu";
import { JoinClub } from "./JoinClub";

export const Club = (): ReactElement => {
  const { club } = useProfile();
  const remote = useClub();
  return club ? <ClubMenu club={club} remote={remote} /> : <JoinClub />;
};
