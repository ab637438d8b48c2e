import { toPng } from "html-to-image";
import { createStore, type UseStore } from "idb-keyval";

import { version } from "../../package.json";
import type { DeviceServices } from "../../src/platform/deviceServices";
import { formatHex } from "../../src/platform/formatHex";
import { showBrowserAlert } from "./browserAlert";
import { openBrowserDatabase } from "./browserDatabase";
import { openBrowserDirectory } from "./browserDirectory";
import { chooseFiles, downloadFile, fetchBytes } from "./browserFiles";
import { createBrowserImageSource } from "./browserImageSource";
import { createMemoryNotificationScheduler } from "./memoryNotificationScheduler";
import { PreviewDatePicker } from "./PreviewDatePicker";
import { PreviewPhotoViewer } from "./PreviewPhotoViewer";

type PreviewOptions = { isPersistent: boolean; arePermissionsDenied: boolean };

export async function createPreviewServices({
  isPersistent,
  arePermissionsDenied,
}: PreviewOptions): Promise<DeviceServices> {
  const openStore = (name: string): UseStore | null =>
    isPersistent ? createStore(`tomoshi-${name}`, name) : null;
  const connection = await openBrowserDatabase(openStore("database"));
  const temporaryDirectory = await openBrowserDirectory(null);

  return {
    openDatabase: async () => connection,
    photoDirectory: await openBrowserDirectory(openStore("photos")),
    temporaryDirectory,
    computeSha256: async (bytes) =>
      formatHex(await crypto.subtle.digest("SHA-256", bytes as BufferSource)),
    images: createBrowserImageSource(arePermissionsDenied),
    notifications: createMemoryNotificationScheduler(arePermissionsDenied ? "denied" : "granted"),
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    showAlert: showBrowserAlert,
    shareFile: async (name) => downloadFile(temporaryDirectory.getUri(name), name),
    async pickDocument() {
      const [file] = await chooseFiles("", false);
      if (file === undefined) return null;
      await temporaryDirectory.writeFile(file.name, new Uint8Array(await file.arrayBuffer()));
      return file.name;
    },
    // In react-native-web, a view's ref is its DOM element.
    captureView: async (view) =>
      fetchBytes(await toPng(view as unknown as HTMLElement, { pixelRatio: 3 })),
    async openSystemSettings() {
      await showBrowserAlert({
        title: "System settings",
        message: "A phone opens its settings for Tomoshi here.",
        cancelLabel: "OK",
        buttons: [],
      });
    },
    playHaptic() {},
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === "system" ? "light dark" : appearance;
    },
    hideSplashScreen() {},
    appVersion: version,
    DatePicker: PreviewDatePicker,
    PhotoViewer: PreviewPhotoViewer,
  };
}
