import { z } from "zod";

const PHOTO_LONG_EDGE = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

/** A file name relative to the photo directory. Names are never reused. */
export const photoPathSchema = z.string().regex(/^[\w-]{1,80}\.jpg$/);

/** The checksums are recorded at import, so that backup does not compute CRC-32 in JavaScript. */
export const photoSchema = z.object({
  path: photoPathSchema,
  size: z.int().min(1),
  crc32: z.uint32(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type Photo = z.infer<typeof photoSchema>;

export type ImageSize = { width: number; height: number };

/** Returns only the long edge, so the aspect ratio is kept, or null when no resize is needed. */
export function getResizeTarget({ width, height }: ImageSize): Partial<ImageSize> | null {
  if (Math.max(width, height) <= PHOTO_LONG_EDGE) return null;
  return width >= height ? { width: PHOTO_LONG_EDGE } : { height: PHOTO_LONG_EDGE };
}
