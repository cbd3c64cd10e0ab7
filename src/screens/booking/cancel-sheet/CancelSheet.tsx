import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Cancellation } from "./cancellation";
import { Button } from "../../../components/button/Button";
import { FactList } from "../../../components/fact-list/FactList";
import { Notice } from "../../../components/notice/Notice";
import { Sheet } from "../../../components/sheet/Sheet";

type Props = Cancellation;

export const CancelSheet = ({
  lane,
  facts,
  weekly,
  busy,
  error,
  cancel,
  close,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Sheet title={t("range.laneNumber", { lane })} onClose={close}>
      <FactList facts={facts} />
      <Notice message={error} />
      <Button label={t("bookings.cancel")} busy={busy} onPress={() => cancel(false)} />
      {weekly && (
        <Button label={t("bookings.cancelFollowing")} busy={busy} onPress={() => cancel(true)} />
      )}
    </Sheet>
  );
};
