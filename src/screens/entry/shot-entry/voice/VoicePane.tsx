import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useVoiceGate } from "../../hooks/useVoiceGate";
import type { PaneProps } from "../pane";
import { MicrophoneLine } from "./MicrophoneLine";
import { RefusalBanner } from "./RefusalBanner";
import { useVoiceEntry } from "./useVoiceEntry";

type Props = PaneProps & { keypad: ReactElement };

/** The microphone, or the reason that there is none, above a keypad that always works. */
export const VoicePane = ({ session, entry, keypad }: Props): ReactElement => {
  const gate = useVoiceGate(true);
  const voice = useVoiceEntry(session, entry, gate.clearance);
  const language = gate.clearance?.language;
  return (
    <View className="flex-1 gap-1">
      {/* On a short phone this gives way, so that no key lies under the system's bar. */}
      {voice.refusal && language ? (
        <ScrollView alwaysBounceVertical={false} className="shrink grow-0">
          <RefusalBanner refusal={voice.refusal} language={language} gate={gate} />
        </ScrollView>
      ) : (
        <MicrophoneLine voice={voice} language={language} decimal={session.decimal} />
      )}
      <View className="min-h-[272px] flex-1">{keypad}</View>
    </View>
  );
};
