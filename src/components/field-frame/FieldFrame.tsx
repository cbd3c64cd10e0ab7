import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AlertText } from "../alert-text/AlertText";
import { AppText } from "../app-text/AppText";

type Props = { label: string; error?: string; children: ReactNode };

/** A field's label above it and its error below it. */
export const FieldFrame = ({ label, error, children }: Props): ReactElement => (
  <View className="gap-1">
    <AppText aria-hidden upper>
      {label}
    </AppText>
    {children}
    {error ? <AlertText message={error} /> : null}
  </View>
);
