import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, TapArea } from "../../../components";
import { useWorkspace } from "../../../hooks";
import type { KeypadState } from "../hooks/useKeypad";
import { useLogged } from "../hooks/useLogged";
import { Captions } from "./Caption";
import { useLive } from "./live";
import { ScoreCells } from "./ScoreCells";

type Props = Pick<KeypadState, "settle"> & { on: boolean; points: number };

const SHOWN = 6;
const LINE = { upper: true, numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;

/** The latest sighters, and the switch between them and the counted shots. */
export const Sighting = ({ on, points, settle }: Props): ReactElement => {
  const { session, t, format } = useLive();
  const { logbook } = useWorkspace();
  const unwrap = useLogged();
  const scores = session.sighters
    .slice(-SHOWN)
    .map((shot) => format.bareShot(shot, session.decimal));
  return (
    <View className="flex-1 justify-end">
      {on && (
        <Captions value={scores}>
          <ScoreCells count={SHOWN} points={points} tone="caution" />
        </Captions>
      )}
      <TapArea
        role="switch"
        aria-label={t("entry.sighters")}
        aria-checked={on}
        onPress={() => settle(() => unwrap(logbook.setStage(on ? "shooting" : "sighting")))}
        className={`min-h-12 select-none items-center justify-center border-2 ${on ? "grow border-caution bg-caution active:opacity-60" : "border-faint active:bg-faint"}`}
      >
        {on && (
          <AppText {...LINE} size="small" tone="inverse" className="-mb-1">
            {t("entry.notCounted")}
          </AppText>
        )}
        <AppText
          {...LINE}
          size={on ? "large" : "body"}
          tone={on ? "inverse" : "normal"}
          className={on ? "-mb-0.5" : ""}
        >
          {t(
            on ? "entry.endSighters" : scores.length > 0 ? "entry.sighters" : "entry.beginSighters",
          )}
        </AppText>
      </TapArea>
    </View>
  );
};
