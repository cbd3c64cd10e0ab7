import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import type { Recogniser } from "../voice/recogniser";
import { phoneRecogniser } from "./phoneRecogniser";

export const recogniser: Recogniser = phoneRecogniser(ExpoSpeechRecognitionModule, Platform);
