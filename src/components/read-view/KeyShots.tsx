import type { ReactElement } from "react";
import { View } from "react-native";
import { clockOf } from "../../rules/shots/group";
import { totalOf } from "../../rules/shots/scoring";
import type { Session, Shot } from "../../validation/records/session";
import { AppText } from "../app-text/AppText";
import { Section } from "../section/Section";
import { useReader } from "./useReader";

type Props = { session: Session; keyShots: readonly Shot[] };

export const KeyShots = ({ session: { shots, decimal }, keyShots }: Props): ReactElement => {
  const { t, format } = useReader();
  const average = format.average(totalOf(shots), shots.length);
  return (
    <Section title={t("read.keyShots.title")}>
      <AppText>
        {t(keyShots.length > 0 ? "read.keyShots.why" : "read.keyShots.none", { average })}
      </AppText>
      {keyShots.length > 0 && (
        <View className="flex-row gap-2">
          {keyShots.map((shot) => (
            <View
              key={shot.id}
              accessible
              className="flex-1 items-center border-2 border-faint p-1"
            >
              <AppText upper size="small" className="text-center">
                {t("read.keyShots.shot", { shot: shots.indexOf(shot) + 1 })}
              </AppText>
              <AppText size="title" tone="caution" maxFontSizeMultiplier={1.3}>
                {format.score(shot.tenths, decimal)}
              </AppText>
              {shot.position && !shot.innerTen && (
                <AppText size="small" className="text-center">
                  {t("read.keyShots.clock", { clock: clockOf(shot.position) })}
                </AppText>
              )}
            </View>
          ))}
        </View>
      )}
    </Section>
  );
};
