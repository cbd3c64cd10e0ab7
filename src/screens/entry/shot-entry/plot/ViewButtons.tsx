import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components";
import { usePreferences } from "../../../../hooks";
import { LOWEST_RING, type PlotView } from "../../../../rules/shots/plot";

type Props = { inRow: boolean; onDial(open: true): void };

const VIEWS = Object.keys(LOWEST_RING) as PlotView[];

const Buttons = ({ inRow, onDial }: Props): ReactElement => {
  const { t } = useTranslation();
  const [{ plotView }, update] = usePreferences();
  const share = inRow ? "grow" : "";
  return (
    <View
      className={
        inRow ? "flex-row gap-1.5 self-stretch" : "h-[210px] max-h-full w-12 justify-between"
      }
    >
      {VIEWS.map((view) => (
        <Button
          key={view}
          label={t(`plot.views.${view}`)}
          caption={`${LOWEST_RING[view]}+`}
          on={view === plotView}
          onPress={() => update({ plotView: view })}
          className={share}
        />
      ))}
      <Button
        label={t("plot.byNumbers")}
        caption="123"
        onPress={() => onDial(true)}
        className={share}
      />
    </View>
  );
};

export const ViewButtons = memo(Buttons);
