import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { Fact } from "../fact/Fact";

type Props = {
  /** A `false` leaves its line out. */
  facts: readonly (ComponentProps<typeof Fact> | false)[];
};

export const FactList = ({ facts }: Props): ReactElement => (
  <View className="gap-1">{facts.map((fact) => fact && <Fact key={fact.label} {...fact} />)}</View>
);
