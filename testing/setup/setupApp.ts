import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";
import { notifyManager } from "@tanstack/react-query";
import { act } from "react";

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) =>
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT ? void act(notify) : notify(),
);
