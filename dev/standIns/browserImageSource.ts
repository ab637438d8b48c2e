import { AppError, type AppErrorCode } from "../../src/domain/errors";
import { getResizeTarget, PHOTO_JPEG_QUALITY } from "../../src/domain/photo/photo";
import type { ImageSource } from "../../src/platform/deviceServices";
import { chooseFiles } from "./browserFiles";

async function encodeJpeg(uri: string): Promise<Uint8Array> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const target = getResizeTarget(original);
  const image = await createImageBitmap(original, {
    resizeWidth: target?.width,
    resizeHeight: target?.height,
    resizeQuality: "high",
  });
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** The library and the camera both take files from disk. */
export function createBrowserImageSource(isDenied: boolean): ImageSource {
  async function pickImages(limit: number, deniedCode: AppErrorCode): Promise<string[]> {
    if (isDenied) throw new AppError(deniedCode, "the preview URL has permissions=denied");
    const files = await chooseFiles("image/*", limit > 1);
    return files.slice(0, limit).map((file) => URL.createObjectURL(file));
  }
  return {
    pickFromLibrary: (limit) => pickImages(limit, "photoLibraryPermissionDenied"),
    captureWithCamera: () => pickImages(1, "cameraPermissionDenied"),
    takePendingUris: async () => [],
    encodeJpeg,
  };
}
