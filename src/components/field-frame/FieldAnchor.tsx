import { type ReactElement, type ReactNode, useContext, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import type { FieldProps } from "../../types/field";
import { ScreenContext } from "../screen/ScreenContext";

type Props = Pick<FieldProps<unknown>, "anchor"> & { children: ReactNode };

/** What the screen scrolls to when a save finds this field faulty. */
export const FieldAnchor = ({ anchor, children }: Props): ReactElement => {
  const screen = useContext(ScreenContext);
  const view = useRef<View>(null);
  useImperativeHandle(anchor, () => ({
    focus: () => view.current && screen?.scrollTo(view.current),
  }));
  return (
    <View ref={view} collapsable={false} className="gap-1">
      {children}
    </View>
  );
};
