import type { ReactElement, ReactNode } from "react";
import { Modal, View } from "react-native";

type Props = { label: string; onClose(): void; children: ReactNode };

/** Covers the app while it is mounted. Back, Escape and VoiceOver's scrub all close it. */
export const Overlay = ({ label, onClose, children }: Props): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onClose}
  >
    <View collapsable={false} onAccessibilityEscape={onClose} className="flex-1">
      {children}
    </View>
  </Modal>
);
