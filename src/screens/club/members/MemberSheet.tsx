import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, Choice, ConfirmButton, Notice, Sheet } from "../../../components";
import { useAction, useWorkspace } from "../../../hooks";
import { useClubAction } from "../hooks/useClub";
import { roleSchema } from "../../../validation/basics";
import type { ClubMember } from "../../../validation/contract/clubs";

type Props = { member: ClubMember; owner: boolean; onSessions(): void; onClose(): void };

export const MemberSheet = ({ member, owner, onSessions, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api, userId } = useWorkspace();
  const [role, setRole] = useState(member.role);
  const params = { id: member.userId };
  const save = useClubAction(() => api.setMemberRole({ params, body: { role } }), onClose);
  const remove = useAction(() => api.removeMember({ params }), onClose);
  const handsOver = owner && member.userId === userId && role !== "admin";
  const roles = roleSchema.options.map((value) => ({ value, label: t(`role.${value}`) }));

  return (
    <Sheet title={t("members.member")} busy={save.busy || remove.busy} onClose={onClose}>
      <AppText size="large">{member.name}</AppText>
      <View className="flex-row gap-2">
        <Button label={t("coaching.sessions")} onPress={onSessions} className="flex-1" />
        {member.userId !== userId && (
          <ConfirmButton
            label={t("members.remove")}
            question={t("members.removeQuestion", { name: member.name })}
            busy={remove.busy}
            onPress={remove.run}
            className="flex-1"
          />
        )}
      </View>
      <Choice label={t("members.role")} value={role} onChange={setRole} options={roles} />
      <Notice message={save.error ?? remove.error} />
      <ConfirmButton
        label={t("common.save")}
        question={handsOver ? t("club.handOver") : undefined}
        busy={save.busy}
        onPress={save.run}
      />
    </Sheet>
  );
};
