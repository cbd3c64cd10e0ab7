/** The system's side: what waits, what it has shown, and how the user answers its prompt. */
const fresh = () => ({
  permission: { granted: false, canAskAgain: true },
  allows: true,
  prompts: 0,
  channels: new Set<string>(),
  waiting: new Map<string, any>(),
  shown: [] as any[],
  handler: undefined as any,
});

export const system = fresh();

beforeEach(() => void Object.assign(system, fresh()));

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationChannelAsync = async (id) => void system.channels.add(id);
export const setNotificationHandler = (handler) => void (system.handler = handler);
export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = async () => {
  if (system.channels.size === 0) throw new Error("Android needs a channel before it asks");
  system.prompts += 1;
  return (system.permission = { granted: system.allows, canAskAgain: false });
};
export const getAllScheduledNotificationsAsync = async () => [...system.waiting.values()];
export const getPresentedNotificationsAsync = async () =>
  system.shown.map((request) => ({ request }));
export const getLastNotificationResponse = () => null;
export const cancelScheduledNotificationAsync = async (id) => void system.waiting.delete(id);
export const scheduleNotificationAsync = async (request) => {
  if (request.trigger?.date) system.waiting.set(request.identifier, request);
  else system.shown.push(request);
};
