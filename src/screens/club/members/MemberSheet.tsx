import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, Choice, ConfirmButton, Notice, Sheet } from "../../../components";
import { latestError, useAction, useField, useServerForm, useWorkspace } from "../../../hooks";
import { roleSchema } from "../../../validation/basics";
import { type ClubMember, roleChangeSchema } from "../../../validation/contract/clubs";

type Props = {
  member: ClubMember;
  owner: boolean;
  onSessions(): void;
  /** With nothing for a member who was removed. */
  onChanged(member?: ClubMember): void;
  onClose(): void;
};

export const MemberSheet = ({
  member,
  owner,
  onSessions,
  onChanged,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { api, userId } = useWorkspace();
  const params = { id: member.userId };
  const { control, submission } = useServerForm({
    schema: roleChangeSchema,
    values: { role: member.role },
    record: { stored: member, describe: ({ role }) => t(`role.${role}`) },
    send: (change, { seen }) => api.setMemberRole({ params, body: { ...change, seen } }),
    onSaved: (saved) => onChanged({ ...member, ...saved }),
  });
  const role = useField(control, "role");
  const remove = useAction(
    () => api.removeMember({ params }),
    () => onChanged(),
  );
  const self = member.userId === userId;
  const roles = roleSchema.options.map((value) => ({ value, label: t(`role.${value}`) }));

  return (
    <Sheet title={t("members.member")} busy={submission.busy || remove.busy} onClose={onClose}>
      <AppText size="large">{member.name}</AppText>
      <View className="flex-row gap-2">
        <Button label={t("coaching.sessions")} onPress={onSessions} className="flex-1" />
        {!self && !owner && (
          <ConfirmButton
            label={t("members.remove")}
            question={t("members.removeQuestion", { name: member.name })}
            busy={remove.busy}
            onPress={remove.run}
            className="flex-1"
          />
        )}
      </View>
      {owner && !self ? (
        <AppText>{t("refusals.ownerStays")}</AppText>
      ) : (
        <>
          <Choice label={t("members.role")} {...role} options={roles} />
          <Notice message={latestError(submission, remove)} />
          <ConfirmButton
            label={t(submission.overwrites ? "common.saveAnyway" : "common.save")}
            question={owner && role.value !== "admin" ? t("club.handOver") : undefined}
            busy={submission.busy}
            onPress={submission.submit}
          />
        </>
      )}
    </Sheet>
  );
};
