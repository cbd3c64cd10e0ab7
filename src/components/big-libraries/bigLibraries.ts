// With Reanimated, which they bring, these are over a third of the app's code. The keypad needs none.
export { default as BottomSheet, BottomSheetScrollView } from "@gorhom/bottom-sheet";
export { LineChart } from "react-native-chart-kit/v2";
export { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
