import { Directory, Paths } from "expo-file-system";

/** Empties the camera's cache, with whatever a failed capture or a kill has left there. */
export const deletePhotos = (): void => {
  const folder = new Directory(Paths.cache, "Camera");
  if (folder.exists) folder.delete();
};
