import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { storedFiles } from "../../../test/fakes/expoFileSystem";
import { expoImageSource } from "./expoImageSource";

jest.mock(
  "expo-file-system",
  () => require("../../../test/fakes/expoFileSystem").fakeFileSystemModule,
);
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const createPickerResult = (...uris: string[]) => ({
  canceled: false,
  assets: uris.map((uri) => ({ uri })),
});

/** As the native module does, it upscales, and distorts when given both dimensions. */
function mockUprightImage(width: number, height: number) {
  const unreleased = new Set();
  let size = { width, height };

  function trackRelease(sharedObject) {
    unreleased.add(sharedObject);
    return Object.assign(sharedObject, { release: () => unreleased.delete(sharedObject) });
  }
  async function saveAsync(options) {
    storedFiles.set(
      "file:///cache/output.jpg",
      Buffer.from(JSON.stringify({ ...size, ...options })),
    );
    return { uri: "file:///cache/output.jpg" };
  }
  const context = trackRelease({
    resize(target) {
      size = {
        width: target.width ?? (width * target.height) / height,
        height: target.height ?? (height * target.width) / width,
      };
      return context;
    },
    renderAsync: async () => trackRelease({ ...size, saveAsync }),
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return unreleased;
}

it.each([
  [3000, 4000, 1200, 1600],
  [4000, 3000, 1600, 1200],
  [800, 600, 800, 600],
])(
  "encodes %d × %d as a %d × %d JPEG at quality 0.8",
  async (width, height, expectedWidth, expectedHeight) => {
    mockUprightImage(width, height);
    const bytes = await expoImageSource.encodeJpeg("file:///cache/picked.heic");
    expect(JSON.parse(bytes.toString())).toEqual({
      width: expectedWidth,
      height: expectedHeight,
      format: "jpeg",
      compress: 0.8,
    });
  },
);

it("releases the native images and deletes the cached output", async () => {
  const unreleased = mockUprightImage(3000, 4000);
  await expoImageSource.encodeJpeg("file:///cache/picked.jpg");
  expect([unreleased.size, storedFiles.size]).toEqual([0, 0]);
});

it("applies the limit even when the picker ignores it", async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue(createPickerResult("a", "b", "c"));
  expect(await expoImageSource.pickFromLibrary(2)).toEqual(["a", "b"]);
});

it("returns no images on cancellation", async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await expoImageSource.pickFromLibrary(1)).toEqual([]);
});

it("does not launch the camera without permission", async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false, status: "denied" });
  await expect(expoImageSource.captureWithCamera()).rejects.toMatchObject({
    code: "cameraPermissionDenied",
  });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it.each([
  ["a pick", createPickerResult("a"), ["a"]],
  ["an error", { code: "E_FAILED", message: "failed" }, []],
  ["nothing", null, []],
])("reads a pending result that is %s", async (_title, result, expected) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);
  expect(await expoImageSource.takePendingUris()).toEqual(expected);
});
