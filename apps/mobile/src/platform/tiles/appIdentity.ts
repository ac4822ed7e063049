import { TransformRequestManager } from "@maplibre/maplibre-react-native";
import { applicationId } from "expo-application";
import { Platform } from "react-native";
import { config } from "../../config";

/** Also has MapLibre send the headers with each tile that it fetches from Google. */
export function identifyApp(): Record<string, string> {
  const headers: Record<string, string> =
    Platform.OS === "ios"
      ? { "X-Ios-Bundle-Identifier": applicationId ?? "" }
      : {
          "X-Android-Package": applicationId ?? "",
          "X-Android-Cert": config.androidCertSha1?.replaceAll(":", "") ?? "",
        };
  for (const [name, value] of Object.entries(headers)) {
    TransformRequestManager.addHeader({ id: name, name, value, match: /^https:\/\/tile\.googleapis\.com\// });
  }
  return headers;
}
