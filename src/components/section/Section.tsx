import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";

type Props = { title: string; children: ReactNode };

export const Section = ({ title, children }: Props): ReactElement => (
  <View className="gap-2">
    <View className="border-b-2 border-faint">
      <AppText role="heading" aria-level={2} upper size="large">
        {title}
      </AppText>
    </View>
    {children}
  </View>
);
