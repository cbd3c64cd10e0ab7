import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";
import { colors } from "../../theme";

/** A still texture behind a screen's content. */
export const Scanlines = (): ReactElement => {
  const id = `lines${useId().replace(/\W/g, "")}`;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={64} height={4} patternUnits="userSpaceOnUse">
            <Rect width={64} height={1} fill={colors.faint} opacity={0.3} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};
