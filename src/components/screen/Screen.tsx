import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext, useRef, useState } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { PinnedNotice } from "../notice/PinnedNotice";
import { Backdrop } from "./Backdrop";
import { type Pin, ScreenContext } from "./ScreenContext";
import { TitleBar } from "./TitleBar";

type Props = {
  title: string;
  /** The title is the user's own text, and keeps its case. */
  verbatim?: boolean;
  /** Sits at the title's right. */
  action?: ReactNode;
  /** The main actions, in a row within the thumb's reach. */
  foot?: ReactNode;
  /** For content that fills the screen or scrolls itself. */
  fixed?: boolean;
  /** Scrolls to the end as the content grows, for fields that appear there. */
  followEnd?: boolean;
  /** Replaces going back one screen. */
  onBack?: () => void;
  children?: ReactNode;
};

/** The frame of every screen: safe area, keyboard, title, content and foot. */
export const Screen = ({
  title,
  verbatim,
  action,
  foot,
  fixed = false,
  followEnd = false,
  onBack,
  children,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [pins, setPins] = useState<Pin[]>([]);
  const [frame] = useState(() => ({
    pin: (pin: Pin) => {
      setPins((others) => [...others, pin]);
      return () => setPins((all) => all.filter((other) => other !== pin));
    },
    scrollTo: (part: View) =>
      content.current &&
      part.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y, animated: false }),
      ),
  }));
  const { key } = useRoute();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const first = useNavigationState((state) => state.routes[0]?.key === key);
  const newest = pins.at(-1);
  const parts = <ScreenContext value={frame}>{children}</ScreenContext>;
  return (
    <Backdrop aboveTabs={inTab}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <TitleBar
          title={title}
          verbatim={verbatim}
          action={action}
          onBack={onBack ?? (inTab || first ? undefined : navigation.goBack)}
        />
        {fixed ? (
          <View className="flex-1 px-4">{parts}</View>
        ) : (
          <ScrollView
            ref={scroller}
            onContentSizeChange={() =>
              followEnd && scroller.current?.scrollToEnd({ animated: false })
            }
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            className="flex-1"
          >
            <View ref={content} collapsable={false} className="gap-4 px-4 pb-4 pt-2">
              {parts}
            </View>
          </ScrollView>
        )}
        {newest && (
          <View className="px-4 py-2">
            <PinnedNotice {...newest} />
          </View>
        )}
        {foot ? <View className="flex-row gap-2 px-4 pb-4 pt-2">{foot}</View> : null}
      </KeyboardAvoidingView>
    </Backdrop>
  );
};
