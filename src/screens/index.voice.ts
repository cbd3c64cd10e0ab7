export { VoiceSettings } from "./voice-settings/VoiceSettings";
