import type { CameraView } from "expo-camera";

export { CameraView, useCameraPermissions } from "expo-camera";

/** Resolves to the photo's address. The range is quiet, so there is no shutter sound. */
export const takePhoto = async (camera: CameraView | null): Promise<string | undefined> =>
  (await camera?.takePictureAsync({ shutterSound: false, quality: 0.9 }))?.uri;
