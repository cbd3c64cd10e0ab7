import { createPermissionHook } from "expo";
import { useImperativeHandle } from "react";
import { files } from "./expo-file-system";

const fresh = () => ({ status: "granted", allows: true, broken: false });

export const lens = fresh();

beforeEach(() => void Object.assign(lens, fresh()));

const permission = async (): Promise<any> => ({
  status: lens.status,
  granted: lens.status === "granted",
  canAskAgain: lens.status !== "denied",
});

export const useCameraPermissions = createPermissionHook({
  getMethod: permission,
  requestMethod: () => {
    lens.status = lens.allows ? "granted" : "denied";
    return permission();
  },
});

export const CameraView = ({ ref }) => {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => {
      const uri = `file:///cache/Camera/${files.size}.jpg`;
      files.add(uri);
      if (lens.broken) throw new Error("Image could not be captured");
      return { uri };
    },
  }));
  return null;
};
