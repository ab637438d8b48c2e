import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { AppError } from "../../domain/errors";
import { getResizeTarget, PHOTO_JPEG_QUALITY } from "../../domain/photo/photo";
import type { ImageSource } from "../deviceServices";
import { takeCacheFile } from "./expoFileDirectory";

function getAssetUris(result: ImagePicker.ImagePickerResult, limit: number): string[] {
  // Android's fallback document picker ignores selectionLimit.
  return (result.assets ?? []).slice(0, limit).map((asset) => asset.uri);
}

/** The system photo picker needs no permission. */
async function pickFromLibrary(limit: number): Promise<string[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return getAssetUris(result, limit);
}

async function captureWithCamera(): Promise<string[]> {
  const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError("cameraPermissionDenied", `camera permission is ${status}`);
  return getAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }), 1);
}

async function takePendingUris(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result !== null && "assets" in result ? getAssetUris(result, Infinity) : [];
}

/** Always encodes again, which applies the orientation and drops EXIF data such as the location. */
async function encodeJpeg(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const renderedImages: ImageRef[] = [];
  try {
    // The picker's dimensions can be those before rotation, so the rendered image is measured.
    let image = await context.renderAsync();
    renderedImages.push(image);
    const resizeTarget = getResizeTarget(image);
    if (resizeTarget !== null) {
      image = await context.resize(resizeTarget).renderAsync();
      renderedImages.push(image);
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    return await takeCacheFile(saved.uri);
  } finally {
    for (const image of renderedImages) image.release();
    context.release();
  }
}

export const expoImageSource: ImageSource = {
  pickFromLibrary,
  captureWithCamera,
  takePendingUris,
  encodeJpeg,
};
