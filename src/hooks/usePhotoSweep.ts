export const usePhotoSweep = (): void => {};
