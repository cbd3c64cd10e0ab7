import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AddButton,
  Button,
  Card,
  FactList,
  Loaded,
  RemoteList,
  Screen,
  Section,
} from "../../../components";
import { useChosen, useClubWords, useProfile, useRemote, useRemoteList } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { ScreenProps } from "../../../types/routes";
import { MaintenanceForm } from "./MaintenanceForm";
import { MaintenanceSheet } from "./MaintenanceSheet";

export const GunDetails = ({ route, navigation }: ScreenProps<"GunDetails">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { memberName } = useClubWords();
  const { gunId } = route.params;
  const params = { id: gunId };
  const [logging, setLogging] = useState(false);
  const gun = useRemote(["gun", gunId], (api) => api.getGun({ params }));
  const log = useRemoteList(["maintenance", gunId], (api, offset) =>
    api.listMaintenance({ params, query: { offset } }),
  );
  const [chosen, setChosen] = useChosen(log.data);
  const { id: myId, role } = useProfile();
  const admin = role === "admin";
  const foot = gun.data && (
    <>
      {admin && (
        <Button
          label={t("common.edit")}
          onPress={() => navigation.navigate("GunForm", { gunId })}
          className="flex-1"
        />
      )}
      <AddButton label={t("guns.maintenance")} onPress={() => setLogging(true)} />
    </>
  );
  return (
    <Screen title={t("guns.one")} foot={foot}>
      <Loaded remote={gun}>
        {({ label, kind, serial, status }) => (
          <>
            <FactList
              facts={[
                { label: t("guns.label"), value: label },
                { label: t("guns.kind"), value: t(`discipline.${kind}`) },
                { label: t("guns.serial"), value: serial },
                { label: t("range.status"), value: t(`guns.status.${status}`) },
              ]}
            />
            <Section title={t("guns.maintenance")}>
              <RemoteList remote={log} empty={t("guns.noMaintenance")}>
                {(entry) => (
                  <Card
                    title={format.day(entry.date)}
                    figure={memberName(entry.byName)}
                    detail={entry.work}
                    onPress={admin || entry.byUserId === myId ? () => setChosen(entry) : undefined}
                  />
                )}
              </RemoteList>
            </Section>
          </>
        )}
      </Loaded>
      {logging && <MaintenanceForm gunId={gunId} onClose={() => setLogging(false)} />}
      {chosen && <MaintenanceSheet entry={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
};
