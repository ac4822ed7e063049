import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from "expo-image-picker";
import { Platform } from "react-native";

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  pickPhoto(): Promise<Photo | "cancelled" | "denied">;
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    // The system pickers need no permission, so none is requested. A refusal set in iOS Settings is respected.
    if (
      Platform.OS === "ios" &&
      (await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED
    ) {
      return "denied";
    }
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", exif: false });
    return assets?.[0] ?? "cancelled";
  },
};
