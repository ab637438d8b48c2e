import { type AppServices, startAppServices } from "../../src/actions/appServices";
import { getLanguage } from "../../src/actions/getLanguage";
import { measurePhoto } from "../../src/actions/photoActions";
import { toLocalDate } from "../../src/domain/date/localDate";
import { parseHexColor } from "../../src/domain/idol/idol";
import type { Photo } from "../../src/domain/photo/photo";
import type { Language } from "../../src/domain/settings/settings";
import type { DeviceServices } from "../../src/platform/deviceServices";
import { fetchBytes } from "../standIns/browserFiles";
import { createHeavySample } from "./heavySample";
import { createLongestSample } from "./longestSample";
import { createTypicalSample } from "./typicalSample";
import { type SampleData, writeSample } from "./writeSample";

const PHOTO_OWNERS = ["aoi", "hinata", "momo"];
const PHOTO_SUBJECTS = [
  "portrait",
  "stage",
  "acrylic-stand",
  "album",
  "badge",
  "penlight",
  "plushie",
  "trading-card",
];
const PHOTO_PATHS = PHOTO_OWNERS.flatMap((owner) =>
  PHOTO_SUBJECTS.map((subject) => `${owner}-${subject}.jpg`),
);

/** The longest sample also shows the placeholder of a missing file. */
const MISSING_PHOTO_PATH = "momo-trading-card.jpg";

async function copySamplePhoto(services: AppServices, path: string): Promise<Photo> {
  const bytes = await fetchBytes(`sample-photos/${path}`);
  await services.photoDirectory.writeFile(path, bytes);
  return measurePhoto(services, path, bytes);
}

function createSample(name: string, language: Language): SampleData {
  const today = toLocalDate(new Date());
  switch (name) {
    case "typical":
      return createTypicalSample(today, language);
    case "longest":
      return createLongestSample(today, language);
    case "heavy":
      return createHeavySample({
        today,
        seed: 1,
        scale: 1,
        photoPaths: PHOTO_PATHS,
        sharesPhotos: true,
      });
    default:
      throw new Error(`sample "${name}" is not one of typical, longest and heavy`);
  }
}

/** `mainColor`, as hex digits, replaces the main idol's colour. */
export async function loadSample(
  device: DeviceServices,
  name: string,
  mainColor: string | null,
): Promise<void> {
  const services = await startAppServices(device);
  const sample = createSample(name, await getLanguage(services));
  await writeSample(services, {
    ...sample,
    idols:
      sample.idols?.map((idol) => ({
        ...idol,
        color: (idol.isMain && parseHexColor(mainColor ?? "")) || idol.color,
      })) ?? [],
    photos: await Promise.all(PHOTO_PATHS.map((path) => copySamplePhoto(services, path))),
  });
  if (name === "longest") await services.photoDirectory.deleteFile(MISSING_PHOTO_PATH);
}
