import { lightFormat } from "date-fns/lightFormat";
import { useTranslation } from "react-i18next";
import { useFormat } from "../i18n/format";
import type { Booking } from "../validation/contract/bookings";
import { useProfile, useWorkspace } from "./useServices";

type ClubWords = {
  /** The phone's day, as `YYYY-MM-DD`. */
  today: string;
  /** One time, or two as a span, on the phone's clock, with the club's beside it where they differ. */
  times(...instants: number[]): string;
  /** For fields that take the club's time, while the phone's clock differs from it. */
  zoneNote: string | undefined;
  memberName(name: string | null): string;
  gunNeeded(booking: Booking): string | undefined;
  /** Set when a booking that is not over holds a gun that has since gone out of use. */
  gunFlag(booking: Booking): string | undefined;
};

export const useClubWords = (): ClubWords => {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useProfile().club?.timezone;
  const now = useWorkspace().now();
  return {
    today: lightFormat(now, "yyyy-MM-dd"),
    times: (...instants) => {
      const spanIn = (clock?: string): string =>
        instants.map((instant) => format.time(instant, clock)).join("–");
      const [time, clubTime] = [spanIn(), spanIn(zone)];
      // A word joiner, so that a narrow card breaks before the club's span and not inside it.
      return time === clubTime
        ? time
        : t("range.withClubTime", { time, clubTime: clubTime.replace("–", "–\u2060") });
    },
    zoneNote:
      format.time(now) === format.time(now, zone) ? undefined : t("range.clubZone", { zone }),
    memberName: (name) => name ?? t("range.formerMember"),
    gunNeeded: ({ gunLabel: label }) =>
      label === null ? undefined : t("bookings.gunNeeded", { label }),
    gunFlag: ({ gunStatus, end }) =>
      gunStatus && gunStatus !== "ok" && end > now ? t(`bookings.gunFlag.${gunStatus}`) : undefined,
  };
};
