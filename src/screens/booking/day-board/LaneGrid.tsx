import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { AppText, Card, Loaded, Notice } from "../../../components";
import { useChosen, useClubWords, useProfile, useRemote, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { byLane } from "../../../rules/range/board";
import { deviceZone } from "../../../utils/deviceZone";
import type { Booking, RelayLane } from "../../../validation/contract/bookings";
import { CancelSheet } from "../cancel-sheet/CancelSheet";

type Props = { date: string };

export const LaneGrid = ({ date }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, role } = useProfile();
  const { now } = useWorkspace();
  const { times, memberName, gunNeeded, bookingFlag } = useClubWords();
  const board = useRemote(["dayBoard", date], (api) =>
    api.getDayBoard({ query: { date, timezone: deviceZone() } }),
  );
  const [chosen, setChosen] = useChosen(board.data?.bookings);
  const canCancel = ({ userId, end }: Booking): boolean =>
    end > now() && (userId === id || role === "admin");

  const card = (use: Booking | RelayLane): ReactElement =>
    "relay" in use ? (
      <Card
        key={`${use.competitionId} ${use.relay}`}
        verbatim
        title={use.competitionName}
        detail={`${times(use.start, use.end)}\n${t("competitions.relay", { relay: use.relay })}`}
      />
    ) : (
      <Card
        key={use.id}
        verbatim
        title={memberName(use.userName)}
        detail={[times(use.start, use.end), gunNeeded(use)].filter(Boolean).join("\n")}
        warning={bookingFlag(use)}
        onPress={canCancel(use) ? () => setChosen(use) : undefined}
      />
    );

  return (
    <>
      <Loaded remote={board}>
        {({ lanes, bookings, relayLanes, closedDates }) => (
          <>
            {closedDates.map((day) => (
              <Notice
                key={day}
                tone="caution"
                message={t("dayBoard.closedOn", { day: format.day(day) })}
              />
            ))}
            <FlatList
              key={date}
              data={byLane(lanes, [...bookings, ...relayLanes])}
              keyExtractor={({ lane }) => String(lane)}
              renderItem={({ item: { lane, uses } }) => (
                <View className="flex-row items-center gap-2 border-b-2 border-faint py-1">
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
                    {uses.length === 0 && (
                      <AppText tone="muted">
                        {t(closedDates.includes(date) ? "timetable.closed" : "dayBoard.free")}
                      </AppText>
                    )}
                    {uses.map(card)}
                  </View>
                </View>
              )}
              windowSize={7}
              tabIndex={0}
              contentContainerClassName="pb-4"
            />
          </>
        )}
      </Loaded>
      {chosen && <CancelSheet booking={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
};
