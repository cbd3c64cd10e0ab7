import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../../theme";
import { AppText } from "../app-text/AppText";
import { useBigLibraries } from "../big-libraries/useBigLibraries";
import { Button } from "../button/Button";
import { Overlay } from "../overlay/Overlay";
import { TapArea } from "../tap-area/TapArea";

type Props = {
  title: string;
  /** While it saves, the sheet stays open, so that a failure is seen and loses nothing. */
  busy?: boolean;
  onClose(): void;
  children: ReactNode;
};

// These libraries take styles, not classes.
const styles = StyleSheet.create({
  root: { flex: 1, width: "100%", maxWidth: 480, alignSelf: "center" },
  panel: { backgroundColor: colors.ground, borderTopWidth: 2, borderColor: colors.phosphor },
});

/** A bottom sheet, open while it is mounted. It covers flash messages, so show errors inside it. */
export const Sheet = ({ title, busy = false, onClose, children }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const libraries = useBigLibraries();
  if (!libraries) return null;
  const { BottomSheet, BottomSheetScrollView, GestureHandlerRootView } = libraries;
  const close = (): void => (busy ? undefined : onClose());
  return (
    <Overlay label={title} onClose={close}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ground/80">
        <GestureHandlerRootView style={styles.root}>
          <TapArea aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />
          <BottomSheet
            enablePanDownToClose={!busy}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={top}
            handleComponent={null}
            backgroundComponent={null}
            style={styles.panel}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 p-4" style={{ marginBottom: bottom }}>
                <View className="flex-row items-center gap-2">
                  <AppText role="heading" upper size="heading" className="flex-1">
                    {title}
                  </AppText>
                  <Button label={t("common.close")} disabled={busy} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Overlay>
  );
};
