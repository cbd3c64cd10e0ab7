import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";

type Props = { children: ReactNode };

const PROMPT = ">";

export const PromptLine = ({ children }: Props): ReactElement => (
  <View className="min-h-12 flex-row gap-2 border-b-2 border-faint">
    <AppText aria-hidden size="large" className="pt-2.5">
      {PROMPT}
    </AppText>
    {children}
  </View>
);
