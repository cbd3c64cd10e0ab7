import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Loaded, Notice, Section } from "../../../components";
import { useAction, useRemote } from "../../../hooks";
import { useBilling } from "../hooks/useBilling";

export const Offers = (): ReactElement => {
  const { t } = useTranslation();
  const billing = useBilling();
  const remote = useRemote(["offers"], billing.getOffers);
  const purchase = useAction(billing.purchase);
  return (
    <Section title={t("paidTier.offers")}>
      <Loaded remote={remote}>
        {(offers) => (
          <>
            <AppText>{t(offers.length > 0 ? "paidTier.test" : "refusals.purchasesOff")}</AppText>
            {offers.map((offer) => (
              <Button
                key={offer}
                label={t(`paidTier.buy.${offer}`)}
                busy={purchase.busy}
                onPress={() => purchase.run(offer)}
              />
            ))}
          </>
        )}
      </Loaded>
      {!remote.error && <Notice message={purchase.error} />}
    </Section>
  );
};
