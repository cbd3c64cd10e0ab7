import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Loaded, Screen } from "../../../components";
import { useChosen, useProfile, useRemoteList } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { ScreenProps } from "../../../types/routes";
import type { ClubMember } from "../../../validation/contract/clubs";
import { useClub } from "../hooks/useClub";
import { Invitation } from "./Invitation";
import { MemberSheet } from "./MemberSheet";

export const Members = ({ navigation }: ScreenProps<"Members">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useProfile();
  const { data: club, amend } = useClub();
  const members = useRemoteList(["members"], (api, offset) =>
    api.listMembers({ query: { offset } }),
  );
  const [chosen, setChosen] = useChosen(members.data);
  const openSessions = ({ userId }: ClubMember): void => {
    setChosen(undefined);
    navigation.navigate("Athlete", { userId });
  };
  const open = { athlete: undefined, coach: openSessions, admin: setChosen }[role];

  return (
    <Screen title={t("members.title")}>
      {role === "admin" && club?.inviteCode ? (
        <Invitation code={club.inviteCode} onRenewed={(renewed) => amend(() => renewed)} />
      ) : null}
      <Loaded remote={members}>
        {(list) =>
          list.map((member) => (
            <Card
              key={member.userId}
              verbatim
              title={member.name}
              figure={
                member.userId === club?.ownerId ? t("members.owner") : t(`role.${member.role}`)
              }
              detail={t("members.joined", { day: format.day(member.joinedAt) })}
              onPress={open && (() => open(member))}
            />
          ))
        }
      </Loaded>
      {role === "admin" && chosen && (
        <MemberSheet
          member={chosen}
          owner={chosen.userId === club?.ownerId}
          onSessions={() => openSessions(chosen)}
          onChanged={(changed) => {
            members.amend((list) =>
              list.flatMap((member) => (member.id === chosen.id ? (changed ?? []) : member)),
            );
            setChosen(undefined);
          }}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
};
