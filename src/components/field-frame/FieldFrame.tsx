import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";

type Props = { label: string; error?: string; children: ReactNode };

/** A field's label above it and its error below it. */
export const FieldFrame = ({ label, error, children }: Props): ReactElement => (
  <View className="gap-1">
    <AppText aria-hidden upper>
      {label}
    </AppText>
    {children}
    {error ? (
      <AppText role="alert" aria-live="polite" tone="alarm">
        {error}
      </AppText>
    ) : null}
  </View>
);
