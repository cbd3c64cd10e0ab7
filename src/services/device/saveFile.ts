import { Directory } from "expo-file-system";

/** Android's code, and that of iOS. */
const CANCELLED: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Saves into a folder that the user picks. Gives false where they pick none. */
export const saveFile = async (name: string, type: string, text: string): Promise<boolean> => {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (!CANCELLED.includes(error.code)) throw error;
  });
  if (!folder) return false;
  // Android's folders are content addresses, to which a file's name cannot simply be joined.
  const file = folder.createFile(name, type);
  try {
    file.write(text);
  } catch (error) {
    // Half a file would pass for a whole copy.
    file.delete();
    throw error;
  }
  return true;
};
