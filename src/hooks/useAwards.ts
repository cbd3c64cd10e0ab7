export const useAwards = (): void => {};
