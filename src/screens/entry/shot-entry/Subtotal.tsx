import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, TapArea } from "../../../components";
import type { Cell } from "../hooks/cell";

type Props = {
  series: number;
  /** Undefined until the series has begun. */
  total: string | undefined;
  /** Its shots are the ones listed below. */
  shown: boolean;
  isPicked: boolean;
  picked: Cell<number | undefined>;
  points: number;
};

const Total = ({ series, total, shown, isPicked, picked, points }: Props): ReactElement => {
  const { t } = useTranslation();
  if (total === undefined)
    return (
      <AppText aria-hidden points={points} tone="muted" className="max-w-[25%] flex-1 text-center">
        {"-"}
      </AppText>
    );
  return (
    <TapArea
      role="switch"
      aria-label={t("entry.seriesAlone", { number: series + 1, total })}
      aria-checked={isPicked}
      onPress={() => picked.set(isPicked ? undefined : series)}
      className="h-12 max-w-[25%] flex-1 select-none justify-end active:opacity-60"
    >
      <AppText
        points={points}
        tone={shown ? "inverse" : "muted"}
        className={`text-center ${isPicked ? "bg-caution" : shown ? "bg-phosphor" : ""}`}
      >
        {total}
      </AppText>
    </TapArea>
  );
};

/** A series' total, which picks that series. Its touch area reaches up over the scoreboard. */
export const Subtotal = memo(Total);
