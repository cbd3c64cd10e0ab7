import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  BETWEEN_SHOTS_MS,
  Choice,
  Sheet,
  TapArea,
  type TapRules,
} from "../../../../components";
import type { PlotView } from "../../../../rules/shots/plot";
import type { ShotInput } from "../../../../rules/shots/shotChanges";
import { PLOT_VIEWS } from "../../../../validation/records/preferences";
import type { Session } from "../../../../validation/records/session";
import { usePlotView } from "../../face/usePlotView";
import { DialSheet } from "./DialSheet";

type Props = Pick<Session, "id" | "discipline" | "type" | "decimal"> & {
  onShot(shot: ShotInput): void;
};

type ToolProps = TapRules & { label: string; caption?: string; onPress(): void };

/** Quieter than a key, and narrow enough to stand beside the face. */
const Tool = ({ label, caption = label, ...tap }: ToolProps): ReactElement => (
  <TapArea
    role="button"
    aria-label={label}
    {...tap}
    className="group flex-1 select-none items-center justify-center border-2 border-faint active:bg-phosphor"
  >
    <AppText upper size="small" tone="pressable" maxFontSizeMultiplier={1} className="text-center">
      {caption}
    </AppText>
  </TapArea>
);

export const PlotTools = ({ onShot, decimal, ...session }: Props): ReactElement => {
  const { t } = useTranslation();
  const [view, choose] = usePlotView(session);
  const [open, setOpen] = useState<"views" | "dial">();
  const close = (): void => setOpen(undefined);
  const show = (chosen: PlotView): void => {
    close();
    choose(chosen);
  };
  return (
    <>
      <Tool
        label={t("common.fact", { label: t("plot.zoom") }) + t(`plot.views.${view}`)}
        caption={t("plot.zoom")}
        onPress={() => setOpen("views")}
      />
      <Tool
        label={t("plot.byNumbers")}
        caption={t("plot.numbers")}
        onPress={() => setOpen("dial")}
      />
      <Tool
        label={t("plot.miss")}
        restMs={BETWEEN_SHOTS_MS}
        onPress={() => onShot({ source: "plot", tenths: 0 })}
      />
      {open === "views" && (
        <Sheet title={t("plot.zoom")} onClose={close}>
          <Choice
            label={t("plot.show")}
            value={view}
            onChange={show}
            options={PLOT_VIEWS.map((value) => ({ value, label: t(`plot.views.${value}`) }))}
          />
        </Sheet>
      )}
      {open === "dial" && <DialSheet decimal={decimal} onAdd={onShot} onClose={close} />}
    </>
  );
};
