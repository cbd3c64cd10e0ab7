import type { ReactElement } from "react";
import { View } from "react-native";

type Props = { children: [ReactElement, ReactElement] };

/** Two short fields side by side, the first a little wider. */
export const FieldPair = ({ children: [first, second] }: Props): ReactElement => (
  <View className="flex-row items-start gap-2">
    <View className="min-w-0 flex-[11]">{first}</View>
    <View className="min-w-0 flex-[10]">{second}</View>
  </View>
);
