import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, Loaded } from "../../../components";
import { CancelSheet } from "../cancel-sheet/CancelSheet";
import { useCancellation } from "../hooks/useCancellation";
import { useClubWords, useProfile, useRemote, useWorkspace } from "../../../hooks";
import { byLane } from "../../../rules/range/board";
import type { Booking } from "../../../validation/contract/bookings";

type Props = { date: string };

export const LaneGrid = ({ date }: Props): ReactElement => {
  const { t } = useTranslation();
  const { id, role } = useProfile();
  const { now } = useWorkspace();
  const { times, memberName, gunNeeded, gunFlag } = useClubWords();
  const [cancellation, offerToCancel] = useCancellation();
  const board = useRemote(["dayBoard", date], (api) => api.getDayBoard({ query: { date } }), {
    refreshEveryMs: 30_000,
  });
  const canCancel = ({ userId, end }: Booking): boolean =>
    end > now() && (userId === id || role === "admin");

  return (
    <>
      <Loaded remote={board}>
        {(day) => (
          <View className="border-t-2 border-faint">
            {byLane(day.lanes, day.bookings).map(({ lane, bookings }) => (
              <View key={lane} className="flex-row items-center gap-2 border-b-2 border-faint py-1">
                <AppText
                  role="heading"
                  aria-level={2}
                  aria-label={t("range.laneNumber", { lane })}
                  size="heading"
                  className="min-w-10 text-center"
                >
                  {lane}
                </AppText>
                <View className="flex-1 gap-1">
                  {bookings.length === 0 && <AppText tone="muted">{t("dayBoard.free")}</AppText>}
                  {bookings.map((booking) => (
                    <Card
                      key={booking.id}
                      verbatim
                      title={memberName(booking.userName)}
                      detail={[times(booking.start, booking.end), gunNeeded(booking)]
                        .filter(Boolean)
                        .join("\n")}
                      warning={gunFlag(booking)}
                      onPress={canCancel(booking) ? () => offerToCancel(booking) : undefined}
                    />
                  ))}
                </View>
              </View>
            ))}
          </View>
        )}
      </Loaded>
      {cancellation && <CancelSheet {...cancellation} />}
    </>
  );
};
