import type { ComponentType } from "react";

import type { View } from "react-native";

import type { LocalDate } from "../domain/date/localDate";
import type { Appearance } from "../domain/settings/settings";
import type { FileDirectory } from "./fileDirectory";
import type { NotificationScheduler } from "./notificationScheduler";
import type { SqlConnection } from "./sqlConnection";

export interface ImageSource {
  /**
   * Returns the URIs of up to `limit` images, or none on cancellation. Throws an `AppError` when
   * permission is denied.
   */
  pickFromLibrary(limit: number): Promise<string[]>;
  /** As `pickFromLibrary`, for one image from the camera. */
  captureWithCamera(): Promise<string[]>;
  /** Returns, once, what was picked while Android had destroyed the activity. */
  takePendingUris(): Promise<string[]>;
  /** Returns the image upright, within `PHOTO_LONG_EDGE`, as a JPEG without metadata. */
  encodeJpeg(uri: string): Promise<Uint8Array>;
}

type AlertButton<Value> = { label: string; value: Value; isDestructive?: boolean };

export type AlertRequest<Value> = {
  title: string;
  message?: string;
  cancelLabel: string;
  /** Android shows at most three buttons, including the cancel button. */
  buttons: [] | [AlertButton<Value>] | [AlertButton<Value>, AlertButton<Value>];
};

/** The picker is open while the component is mounted. */
export type DatePickerProps = {
  title: string;
  value: LocalDate;
  maximumDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onCancel: () => void;
};

/** The viewer is open while the component is mounted. */
export type PhotoViewerProps = { uris: string[]; initialIndex: number; onClose: () => void };

/** The device capabilities that reads and writes use. */
export interface StorageServices {
  openDatabase(): Promise<SqlConnection>;
  /** Permanent storage. */
  photoDirectory: FileDirectory;
  /** Cache storage for files that are being shared or restored. */
  temporaryDirectory: FileDirectory;
  /** Returns the digest as lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  images: ImageSource;
  notifications: NotificationScheduler;
  /** ISO 639 codes, in the user's order of preference. */
  getLanguageCodes(): string[];
}

/** The system interfaces that screens present. */
interface InterfaceServices {
  /** Resolves with the pressed button's value, or null on cancellation. */
  showAlert<Value>(request: AlertRequest<Value>): Promise<Value | null>;
  /** Shares a file in `temporaryDirectory`. Resolves alike on success and on cancellation. */
  shareFile(name: string, mimeType: string): Promise<void>;
  /** Copies the chosen document into `temporaryDirectory` and returns its name there, or null. */
  pickDocument(): Promise<string | null>;
  /** Returns a PNG of a mounted view. */
  captureView(view: View): Promise<Uint8Array>;
  openSystemSettings(): Promise<void>;
  playHaptic(kind: "selection" | "success"): void;
  /** Applies the appearance to native alerts, pickers and system bars; `isDark` is its outcome. */
  setAppearance(appearance: Appearance, isDark: boolean): void;
  hideSplashScreen(): void;
  appVersion: string;
  DatePicker: ComponentType<DatePickerProps>;
  PhotoViewer: ComponentType<PhotoViewerProps>;
}

/** Everything that the app needs from its host. An entry point hands it to `App`. */
export type DeviceServices = StorageServices & InterfaceServices;
