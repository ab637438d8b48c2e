import { createHash } from "node:crypto";

import initSqlJs from "sql.js";

import { createMemoryNotificationScheduler } from "../../dev/standIns/memoryNotificationScheduler";
import { createSqlJsConnection } from "../../dev/standIns/sqlJsConnection";
import { AppError } from "../../src/domain/errors";
import type { AlertRequest } from "../../src/platform/deviceServices";
import { FakeDatePicker, FakePhotoViewer } from "./FakePickers";
import { createFaultInjector } from "./faultInjector";
import { createMemoryDirectory } from "./memoryDirectory";

const ANDROID_ALERT_BUTTON_LIMIT = 3;

/** A phone with real SQLite. Its storage outlives the app, so a test can start the app again. */
export async function createTestDevice() {
  const sqlite = new (await initSqlJs()).Database();
  const faults = createFaultInjector();

  const device = {
    sqlite,
    faults,
    languageCodes: ["en"],
    /** What the next pick returns. A photo's bytes are its URI, and "unreadable" fails to decode. */
    pickedUris: [] as string[],
    pendingUris: [] as string[],
    isCameraAllowed: true,
    pickedDocument: null as Uint8Array | null,
    sharedFiles: [] as { name: string; mimeType: string; bytes: Uint8Array }[],
    openAlerts: [] as (AlertRequest<unknown> & { resolve(value: unknown): void })[],

    async openDatabase() {
      // A killed process leaves its transaction uncommitted.
      sqlite.exec("SAVEPOINT restart; ROLLBACK");
      return faults.wrap(createSqlJsConnection(sqlite), ["execute", "run", "getAll"]);
    },
    photoDirectory: createMemoryDirectory("photos", faults),
    temporaryDirectory: createMemoryDirectory("temporary", faults),
    computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    images: {
      pickFromLibrary: async (limit) => device.pickedUris.slice(0, limit),
      async captureWithCamera() {
        if (!device.isCameraAllowed)
          throw new AppError("cameraPermissionDenied", "isCameraAllowed is false");
        return device.pickedUris.slice(0, 1);
      },
      takePendingUris: async () => device.pendingUris.splice(0),
      async encodeJpeg(uri) {
        if (uri === "unreadable") throw new Error(`uri ${uri} is not an image`);
        return Uint8Array.from(Buffer.from(uri, "latin1"));
      },
    },
    notifications: faults.wrap(createMemoryNotificationScheduler("granted"), [
      "schedule",
      "cancel",
      "listScheduled",
    ]),
    getLanguageCodes: () => device.languageCodes,
    showAlert(request) {
      if (request.buttons.length + 1 > ANDROID_ALERT_BUTTON_LIMIT) {
        throw new Error(`alert "${request.title}" exceeds ${ANDROID_ALERT_BUTTON_LIMIT} buttons`);
      }
      return new Promise((resolve) => device.openAlerts.push({ ...request, resolve }));
    },
    async shareFile(name, mimeType) {
      device.sharedFiles.push({ name, mimeType, bytes: device.temporaryDirectory.files.get(name) });
    },
    async pickDocument() {
      if (device.pickedDocument === null) return null;
      device.temporaryDirectory.files.set("picked-document", device.pickedDocument);
      return "picked-document";
    },
    captureView: async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
    openSystemSettings: jest.fn(),
    playHaptic: jest.fn(),
    setAppearance: jest.fn(),
    hideSplashScreen: jest.fn(),
    appVersion: "1.0.0",
    DatePicker: FakeDatePicker,
    PhotoViewer: FakePhotoViewer,
  };
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
