import { useTranslation } from "react-i18next";
import { useFormat } from "../i18n/format";
import { wallTimeAt } from "../rules/range/clubTime";
import { deviceZone } from "../utils/deviceZone";
import type { Booking } from "../validation/contract/bookings";
import { useProfile, useWorkspace } from "./useServices";

const CLASHES_NAMED = 12;

type ClubWords = {
  /** The club's day, as `YYYY-MM-DD`. */
  today: string;
  /** One time, or two as a span, on the phone's clock, with the club's beside it where they differ. */
  times(...instants: number[]): string;
  /** For fields that take the club's time, while the phone's clock differs from it. */
  zoneNote: string | undefined;
  memberName(name: string | null): string;
  gunNeeded(booking: Booking): string | undefined;
  /** Whatever has happened to a booking since it was made, that its member should know of. */
  bookingFlag(booking: Booking): string | undefined;
  /** Names the first of these bookings under a heading. Nothing without any. */
  clashNote(heading: string, bookings?: readonly Booking[]): string | undefined;
};

export const useClubWords = (): ClubWords => {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useProfile().club?.timezone;
  const now = useWorkspace().now();

  const times: ClubWords["times"] = (...instants) => {
    const spanIn = (clock?: string): string =>
      instants.map((instant) => format.time(instant, clock)).join("–");
    const [time, clubTime] = [spanIn(), spanIn(zone)];
    // A word joiner, so that a narrow card breaks before the club's span and not inside it.
    return time === clubTime
      ? time
      : t("range.withClubTime", { time, clubTime: clubTime.replace("–", "–\u2060") });
  };
  const memberName: ClubWords["memberName"] = (name) => name ?? t("range.formerMember");
  const nameBooking = ({ userName, lane, start }: Booking): string =>
    [
      memberName(userName),
      t("range.laneNumber", { lane }),
      `${format.day(start)} ${times(start)}`,
    ].join(" · ");

  return {
    today: wallTimeAt(zone ?? deviceZone(), now).date,
    times,
    memberName,
    zoneNote:
      format.time(now) === format.time(now, zone) ? undefined : t("range.clubZone", { zone }),
    gunNeeded: ({ gunLabel: label }) =>
      label === null ? undefined : t("bookings.gunNeeded", { label }),
    bookingFlag: ({ status, clash, gunStatus, end }) => {
      if (status === "cancelled") return t("bookings.cancelledByAdmin");
      const flags = [
        clash && t(`bookings.clash.${clash}`),
        gunStatus && gunStatus !== "ok" && end > now && t(`bookings.gunFlag.${gunStatus}`),
      ];
      return flags.filter(Boolean).join("\n") || undefined;
    },
    clashNote: (heading, bookings = []) => {
      if (bookings.length === 0) return undefined;
      const rest = bookings.length > CLASHES_NAMED ? [t("bookings.moreClashes")] : [];
      return [heading, ...bookings.slice(0, CLASHES_NAMED).map(nameBooking), ...rest].join("\n");
    },
  };
};
