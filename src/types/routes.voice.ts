export type VoiceRoutes = { VoiceSettings: undefined };
