import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Fact, flash, Notice, Screen } from "../../../components";
import { PaidTierPitch } from "../upgrade-prompt/PaidTierPitch";
import { useAction, usePaidAccess, useProfile, useWorkspace } from "../../../hooks";
import { useBilling, useEntitlementRefresh } from "../hooks/useBilling";
import { useFormat } from "../../../i18n/format";
import { Offers } from "./Offers";

export const Subscription = (): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { premiumUntil } = useProfile();
  const { now } = useWorkspace();
  const paid = usePaidAccess();
  const restore = useAction(useBilling().restore, (entitlement) =>
    entitlement.paid
      ? flash(t("paidTier.unlocked"), "success")
      : flash(t("paidTier.nothingToRestore")),
  );
  useEntitlementRefresh();
  return (
    <Screen
      title={t("settings.subscription")}
      foot={
        <Button
          label={t("paidTier.restore")}
          busy={restore.busy}
          onPress={restore.run}
          className="flex-1"
        />
      }
    >
      <Notice message={restore.error} />
      <Fact label={t("paidTier.status")} value={t(paid ? "settings.paid" : "settings.free")} />
      {paid ? (
        <>
          <AppText role="alert">{t("paidTier.unlocked")}</AppText>
          {premiumUntil !== null && premiumUntil > now() ? (
            <Fact label={t("paidTier.until")} value={format.day(premiumUntil)} />
          ) : (
            <AppText>{t("paidTier.throughClub")}</AppText>
          )}
        </>
      ) : (
        <>
          <PaidTierPitch />
          <Offers />
        </>
      )}
    </Screen>
  );
};
