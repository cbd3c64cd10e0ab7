import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Loaded, Screen } from "../../../components";
import { useRemoteList } from "../../../hooks";
import type { ScreenProps } from "../../../types/routes";
import { Candidate } from "./Candidate";

export const Entrants = ({ route, navigation }: ScreenProps<"Entrants">): ReactElement => {
  const { t } = useTranslation();
  const { competitionId: id } = route.params;
  const candidates = useRemoteList(["candidates", id], (api, offset) =>
    api.listCandidates({ params: { id }, query: { offset } }),
  );
  const show = (changed: NonNullable<typeof candidates.data>[number]): void =>
    candidates.amend((list) =>
      list.map((member) => (member.userId === changed.userId ? changed : member)),
    );
  const foot = (
    <Button label={t("competitions.done")} onPress={() => navigation.goBack()} className="flex-1" />
  );
  return (
    <Screen title={t("competitions.entrants")} foot={foot}>
      <AppText>{t("competitions.registerHint")}</AppText>
      <Loaded remote={candidates}>
        {(members) =>
          members.map((member) => (
            <Candidate
              key={member.userId}
              competitionId={id}
              {...member}
              onChanged={(registered) => show({ ...member, registered })}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
};
