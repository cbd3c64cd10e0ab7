import { type Panel, type PanelFault, readPanel } from "../../rules/scan/panel";
import { deletePhotos } from "../device/deletePhotos";
import { recognizeWords } from "../device/recognizeWords";

export type ScanFault = PanelFault | "noCamera";

/** Takes a photo and reads it. The photo is gone before any outcome is known. */
export const scanPanel = async (
  takePhoto: () => Promise<string | undefined>,
): Promise<Panel | ScanFault> => {
  try {
    const photoUri = await takePhoto().catch(() => undefined);
    if (!photoUri) return "noCamera";
    return await recognizeWords(photoUri).then(readPanel, () => "unreadable" as const);
  } finally {
    deletePhotos();
  }
};
