import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import {
  AppText,
  Button,
  ConfirmButton,
  EmptyLine,
  FactList,
  flash,
  Loaded,
  Notice,
  PinnedNotice,
  Screen,
} from "../../../components";
import { useClub, useClubAction } from "../hooks/useClub";
import { useLostReply, useProfile, useServices, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { planNotes, TRIAL_DAYS, trialRefusal } from "../../../rules/club/clubPlan";

export const ClubPlan = (): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useProfile();
  const { api, now, userId } = useWorkspace();
  const remote = useClub();
  const trial = useClubAction(() => api.startTrial());
  useLostReply(trial, remote.data?.trialUsed === true);
  const address = `${useServices().account.serverUrl()}/billing`;
  const openBilling = (): void =>
    void Linking.openURL(address).catch(() => flash(t("clubPlan.cannotOpen", { address })));

  return (
    <Screen
      title={t("clubPlan.title")}
      foot={
        role === "admin" &&
        remote.data &&
        !trialRefusal(remote.data, now()) && (
          <ConfirmButton
            label={t("clubPlan.startTrial", { days: TRIAL_DAYS })}
            question={t("clubPlan.trialQuestion")}
            busy={trial.busy}
            onPress={trial.run}
            className="flex-1"
          />
        )
      }
    >
      <Loaded remote={remote}>
        {(club) =>
          club ? (
            <>
              <FactList
                facts={[
                  { label: t("clubPlan.status"), value: t(`clubPlan.statuses.${club.planStatus}`) },
                  ...planNotes(club, now()).map(({ code, at }) => ({
                    label: t(`clubPlan.${code}`),
                    value: format.dayAndTime(at),
                  })),
                ]}
              />
              {club.invoiceOpen && <Notice tone="caution" message={t("clubPlan.invoiceOpen")} />}
              <AppText>{t("clubPlan.offer")}</AppText>
              <AppText>{t("clubPlan.ownerOnly")}</AppText>
              {club.ownerId === userId && (
                <Button label={t("clubPlan.billing")} onPress={openBilling} />
              )}
            </>
          ) : (
            <EmptyLine message={t("club.none")} />
          )
        }
      </Loaded>
      <PinnedNotice message={trial.error} />
    </Screen>
  );
};
