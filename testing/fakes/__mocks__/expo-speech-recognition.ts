import { createSpeechLibrary } from "../speechLibrary";

export const speech = createSpeechLibrary();

export const ExpoSpeechRecognitionModule = speech.library;
