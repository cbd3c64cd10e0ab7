import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { HomeTabs } from "./HomeTabs";

/** When the app reopens on a running session, the tabs beneath it wait until they are first shown. */
export const Home = (): ReactNode => {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown && <HomeTabs />;
};
