import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, type TextSize } from "../../theme";
import { AppText } from "../app-text/AppText";
import { TapArea } from "../tap-area/TapArea";

type Props = { title: string; verbatim?: boolean; onBack?: () => void; action?: ReactNode };

/** The largest size at which the title fits a 360 pt screen. A CJK character is two cells wide. */
const sizeFor = (title: string, crowded: boolean): TextSize => {
  const cells = title.replace(/[\u3000-\ud7af]/g, "__").length + (crowded ? 4 : 0);
  return cells <= 15 ? "title" : cells <= 20 ? "heading" : "large";
};

export const BackButton = ({ onPress }: { onPress(): void }): ReactElement => {
  const { t } = useTranslation();
  return (
    <TapArea
      role="button"
      aria-label={t("common.back")}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center active:bg-faint"
    >
      <Svg width={14} height={24}>
        <Path d="M12 2 2 12l10 10" stroke={colors.phosphor} strokeWidth={2.5} fill="none" />
      </Svg>
    </TapArea>
  );
};

export const TitleBar = ({ title, verbatim = false, onBack, action }: Props): ReactElement => (
  <View className="min-h-14 flex-row items-center px-1">
    <View className="w-12">{onBack && <BackButton onPress={onBack} />}</View>
    <AppText
      role="heading"
      upper={!verbatim}
      size={sizeFor(title, Boolean(action))}
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      className="flex-1 text-center"
    >
      {title}
    </AppText>
    <View className="min-w-12 items-end pr-3">{action}</View>
  </View>
);
