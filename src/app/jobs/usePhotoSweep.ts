import { useEffect } from "react";
import { deletePhotos } from "../../services/device/deletePhotos";
import { useLocalChange } from "../../hooks/useLocalChange";

/** Deletes a photo whose scan was cut short by a kill. */
export const usePhotoSweep = (): void => {
  const change = useLocalChange();
  useEffect(() => void change(deletePhotos), [change]);
};
