declare module "@sinonjs/fake-timers" {
  export const install: (options: { now: number; toFake: string[] }) => {
    tick(ms: number): void;
    uninstall(): void;
  };
}
