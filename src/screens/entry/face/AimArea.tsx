import { type ReactElement, type ReactNode, type RefObject, useMemo } from "react";
import { View } from "react-native";
import { useBigLibraries } from "../../../components";
import type { Position } from "../../../validation/records/session";
import { ownTouches } from "../hooks/ownTouches";
import { aiming, type Face } from "./aiming";
import type { LoupeHandle } from "./Loupe";

type Props = Face & {
  loupe: RefObject<LoupeHandle | null>;
  onPlot(position: Position): void;
  children: ReactNode;
};

/** Takes the touches on the face. It shows the face only once it can, so that no tap is lost. */
export const AimArea = ({
  discipline,
  size,
  span,
  loupe,
  onPlot,
  children,
}: Props): ReactElement | null => {
  const libraries = useBigLibraries();
  const gesture = useMemo(
    () => libraries && aiming(libraries, { discipline, size, span }, loupe, onPlot),
    [discipline, libraries, loupe, onPlot, size, span],
  );
  if (!libraries || !gesture) return null;
  const { GestureDetector, GestureHandlerRootView } = libraries;
  return (
    <View ref={ownTouches}>
      <GestureHandlerRootView style={{ width: size, height: size }}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} testID="face">
            {children}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </View>
  );
};
