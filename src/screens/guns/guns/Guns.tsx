import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, Card, RemoteList, Screen } from "../../../components";
import { useProfile, useRemoteList } from "../../../hooks";
import type { ScreenProps } from "../../../types/routes";

export const Guns = ({ navigation }: ScreenProps<"Guns">): ReactElement => {
  const { t } = useTranslation();
  const guns = useRemoteList(["guns"], (api, offset) => api.listGuns({ query: { offset } }));
  const foot = useProfile().role === "admin" && (
    <AddButton label={t("guns.add")} onPress={() => navigation.navigate("GunForm", {})} />
  );
  return (
    <Screen title={t("guns.title")} foot={foot}>
      <RemoteList remote={guns} empty={t("guns.none")}>
        {({ id, label, kind, serial, status }) => (
          <Card
            verbatim
            title={label}
            figure={t(`guns.status.${status}`)}
            detail={`${t(`discipline.${kind}`)} · ${serial}`}
            onPress={() => navigation.navigate("GunDetails", { gunId: id })}
          />
        )}
      </RemoteList>
    </Screen>
  );
};
