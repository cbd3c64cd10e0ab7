import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react";
import { Modal, Platform, View } from "react-native";
import { ScreenContext } from "../screen/ScreenContext";
import { noteTouch } from "../tap-area/doubleTap";

type Props = { label: string; onClose(): void; children: ReactNode };

/** iOS may drop a modal that is presented while the one before it is still being dismissed. */
const HANDOVER_MS = 120;

/** How many overlays a component lies within. */
export const OverlayDepth = createContext(0);

let mounted = 0;

/** Covers the app while it is mounted. Back, Escape and VoiceOver's scrub all close it. */
export const Overlay = ({ label, onClose, children }: Props): ReactElement => {
  const depth = useContext(OverlayDepth);
  // One that is mounted and not around this one is about to make way for it.
  const [waiting, setWaiting] = useState(Platform.OS === "ios" && mounted > depth);

  useEffect(() => {
    mounted += 1;
    return () => void (mounted -= 1);
  }, []);

  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(setWaiting, HANDOVER_MS, false);
    return () => clearTimeout(timer);
  }, [waiting]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!waiting}
      aria-label={label}
      onRequestClose={onClose}
    >
      <OverlayDepth value={depth + 1}>
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          onStartShouldSetResponderCapture={noteTouch}
          className="flex-1"
        >
          <ScreenContext value={null}>{children}</ScreenContext>
        </View>
      </OverlayDepth>
    </Modal>
  );
};
