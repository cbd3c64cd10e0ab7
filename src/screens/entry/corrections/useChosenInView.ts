import { type RefObject, useCallback, useEffect, useRef } from "react";
import type { LayoutChangeEvent, ScrollView, View } from "react-native";

type Follower = {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  chosen: RefObject<View | null>;
  onLayout(event: LayoutChangeEvent): void;
};

/** Keeps the chosen shot at the foot of the list, just above the editor that shortens it. */
export const useChosenInView = (chosenId: number | undefined): Follower => {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const chosen = useRef<View>(null);
  const room = useRef(0);

  const follow = useCallback(() => {
    if (!content.current) return;
    chosen.current?.measureLayout(content.current, (_x, y, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, y + height - room.current), animated: false }),
    );
  }, []);
  useEffect(follow, [chosenId, follow]);

  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    room.current = nativeEvent.layout.height;
    follow();
  };
  return { scroller, content, chosen, onLayout };
};
