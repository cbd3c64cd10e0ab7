export { type Action, latestError, useAction, useLostReply } from "./useAction";
export { useBringing } from "./useBringing";
export { useChosen } from "./useChosen";
export { useClubWords } from "./useClubWords";
export { useField } from "./useField";
export { useHistoryReach } from "./useHistoryReach";
export { useLaneOptions } from "./useLaneOptions";
export { useLanguage } from "./useLanguage";
export { useLocalChange } from "./useLocalChange";
export { useOptions } from "./useOptions";
export { usePaidAccess } from "./usePaidAccess";
export { useRecordId } from "./useRecordId";
export { useRemote, useRemoteList } from "./useRemote";
export { useServerForm } from "./useServerForm";
export { useServerName } from "./useServerName";
export {
  ServicesContext,
  SignedInContext,
  useServices,
  useWorkspace,
  useProfile,
  useSolo,
  useAccountState,
} from "./useServices";
export { useSimulator, useMoment } from "./useSimulator";
export {
  useContinuedSession,
  useRecord,
  useRecords,
  useSessionSummaries,
  unheard,
  useRunningSession,
  useLatestSession,
  usePreferences,
} from "./useStored";
export { useSyncOnFocus } from "./useSyncOnFocus";
export { useUndecidedSession, useSyncStatus } from "./useSyncStatus";
export { useWholeHistory } from "./useWholeHistory";
export { wordError } from "./wordError";
