import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Alert, Appearance } from "react-native";
import { captureRef } from "react-native-view-shot";

import { storedFiles } from "../../../test/fakes/expoFileSystem";
import { createExpoDeviceServices } from "./expoDeviceServices";

jest.mock(
  "expo-file-system",
  () => require("../../../test/fakes/expoFileSystem").fakeFileSystemModule,
);
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm, bytes) => require("node:crypto").webcrypto.subtle.digest(algorithm, bytes),
}));

const services = createExpoDeviceServices();

beforeEach(() => storedFiles.clear());

it("formats SHA-256 as hexadecimal, with leading zeros", async () => {
  expect(await services.computeSha256(Buffer.from("abc"))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

it("moves the picker's copy of a document into the temporary directory", async () => {
  storedFiles.set("file:///cache/DocumentPicker/any name.bin", Uint8Array.of(1));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///cache/DocumentPicker/any name.bin" }],
  });

  const name = await services.pickDocument();

  expect([await services.temporaryDirectory.readFile(name), storedFiles.size]).toEqual([
    Uint8Array.of(1),
    1,
  ]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

it("returns null when the document picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await services.pickDocument()).toBeNull();
});

it("shares a temporary file by its URI", async () => {
  await services.shareFile("backup.zip", "application/zip");
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/transfers/backup.zip", {
    mimeType: "application/zip",
  });
});

it.each(["/tmp/capture.png", "file:///tmp/capture.png"])(
  "reads a capture at %s",
  async (location) => {
    storedFiles.set("file:///tmp/capture.png", Uint8Array.of(5));
    jest.mocked(captureRef).mockResolvedValue(location);
    expect(await services.captureView({})).toEqual(Uint8Array.of(5));
  },
);

it("hands the appearance back to the system", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  services.setAppearance("system");
  expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});

describe("an alert", () => {
  function showDeleteAlert() {
    const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
    const answer = services.showAlert({
      title: "Delete?",
      cancelLabel: "Cancel",
      buttons: [{ label: "Delete", value: "delete", isDestructive: true }],
    });
    const [, , buttons, options] = alert.mock.lastCall;
    return { answer, buttons, options };
  }

  it("resolves with the pressed button's value", async () => {
    const { answer, buttons } = showDeleteAlert();
    buttons.find(({ style }) => style === "destructive").onPress();
    expect(await answer).toBe("delete");
  });

  it("resolves with null when Android's back button dismisses it", async () => {
    const { answer, options } = showDeleteAlert();
    options.onDismiss();
    expect([options.cancelable, await answer]).toEqual([true, null]);
  });
});
