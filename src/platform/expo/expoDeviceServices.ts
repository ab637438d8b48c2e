import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import * as Haptics from "expo-haptics";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import { NavigationBar } from "expo-navigation-bar";
import { shareAsync } from "expo-sharing";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { version } from "../../../package.json";
import type { DeviceServices } from "../deviceServices";
import { formatHex } from "../formatHex";
import { openExpoDatabase } from "./expoDatabase";
import { createExpoFileDirectory, takeCacheFile } from "./expoFileDirectory";
import { expoImageSource } from "./expoImageSource";
import { createExpoNotificationScheduler } from "./expoNotificationScheduler";
import { NativeDatePicker } from "./NativeDatePicker";
import { NativePhotoViewer } from "./NativePhotoViewer";
import { showNativeAlert } from "./showNativeAlert";

const PICKED_DOCUMENT_NAME = "picked-document";

async function computeSha256(bytes: Uint8Array): Promise<string> {
  return formatHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
}

async function pickDocument(directory: Directory): Promise<string | null> {
  // Providers report ZIP files under several MIME types, so the content is validated instead.
  const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (asset === undefined) return null;
  directory.create({ idempotent: true, intermediates: true });
  await new File(asset.uri).move(new File(directory, PICKED_DOCUMENT_NAME), { overwrite: true });
  return PICKED_DOCUMENT_NAME;
}

function playHaptic(kind: "selection" | "success"): void {
  const feedback =
    kind === "selection"
      ? Haptics.selectionAsync()
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  // A device without a vibrator rejects.
  feedback.catch(() => undefined);
}

export function createExpoDeviceServices(): DeviceServices {
  SplashScreen.preventAutoHideAsync();
  const cacheDirectory = new Directory(Paths.cache, "transfers");
  const temporaryDirectory = createExpoFileDirectory(cacheDirectory);

  return {
    openDatabase: openExpoDatabase,
    photoDirectory: createExpoFileDirectory(new Directory(Paths.document, "photos")),
    temporaryDirectory,
    computeSha256,
    images: expoImageSource,
    notifications: createExpoNotificationScheduler(),
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    showAlert: showNativeAlert,
    shareFile: (name, mimeType) => shareAsync(temporaryDirectory.getUri(name), { mimeType }),
    pickDocument: () => pickDocument(cacheDirectory),
    async captureView(view) {
      // iOS returns a path, and Android a file URI.
      const location = await captureRef(view, { format: "png", result: "tmpfile" });
      return takeCacheFile(location.replace(/^\//, "file:///"));
    },
    openSystemSettings: openSettings,
    playHaptic,
    setAppearance(appearance, isDark) {
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
      // The style names the colour of the buttons.
      if (Platform.OS === "android") NavigationBar.setStyle(isDark ? "light" : "dark");
    },
    hideSplashScreen: SplashScreen.hide,
    appVersion: version,
    DatePicker: NativeDatePicker,
    PhotoViewer: NativePhotoViewer,
  };
}
