export * from "./reminders/Reminders";
export * from "./simulator/Simulator";
