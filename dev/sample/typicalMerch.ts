import { toInstant } from "../../src/domain/date/localDate";
import { clearUnusedMerchDates, type StoredMerchItem } from "../../src/domain/merch/merchItem";
import { buildMerchItem } from "./recordBuilders";
import type { SampleContext, SampleIdolKey } from "./sampleContext";

const PHOTO_TYPES = {
  "acrylic-stand": "acrylicStand",
  album: "cdDvd",
  badge: "badge",
  penlight: "other",
  plushie: "plushie",
  "trading-card": "tradingCard",
} as const;

/** Oldest first. */
export function createTypicalMerch({
  getDate,
  translate,
  idols,
}: SampleContext): StoredMerchItem[] {
  function buildItem(
    owner: SampleIdolKey,
    photo: keyof typeof PHOTO_TYPES,
    name: string,
    price: number,
    dayCount: number,
    fields: Partial<StoredMerchItem> = {},
  ): StoredMerchItem {
    const purchaseDate = getDate(dayCount);
    return clearUnusedMerchDates(
      buildMerchItem({
        idolId: idols[owner].id,
        photoPath: `${owner}-${photo}.jpg`,
        type: PHOTO_TYPES[photo],
        name,
        price,
        purchaseDate,
        createdAt: toInstant(purchaseDate).toISOString(),
        ...fields,
      }),
    );
  }

  return [
    buildItem("ren", "badge", translate("Play pamphlet", "公演パンフ"), 2000, -300, {
      photoPath: null,
      type: "other",
    }),
    buildItem("hinata", "album", "Sunny Side", 3300, -260),
    buildItem("momo", "acrylic-stand", translate("Debut stand", "デビューアクスタ"), 1800, -210),
    buildItem("aoi", "trading-card", translate("Summer card A", "夏トレカ A"), 550, -170),
    buildItem("aoi", "badge", translate("Big badge", "ビッグ缶バッジ"), 700, -120, { quantity: 2 }),
    buildItem("momo", "plushie", translate("Peach bear", "ももベア"), 4400, -90),
    buildItem("hinata", "trading-card", translate("Lucky draw card", "くじトレカ"), 800, -62),
    buildItem("aoi", "album", "Blue Hour", 3300, -45),
    buildItem("momo", "badge", translate("Birthday badge", "生誕缶バッジ"), 600, -30, {
      status: "wanted",
    }),
    buildItem("aoi", "penlight", translate("Penlight ver. 3", "ペンライト v3"), 3800, -8),
    buildItem("hinata", "plushie", translate("Sun bear", "おひさまベア"), 4400, -6, {
      status: "preordered",
      expectedDate: getDate(11),
      notes: translate("Made to order.", "受注生産。"),
    }),
    buildItem("momo", "trading-card", translate("Spring card B", "春トレカ B"), 550, -4, {
      quantity: 3,
    }),
    buildItem("aoi", "acrylic-stand", translate("Tour acrylic stand", "ツアーアクスタ"), 3000, -2),
  ];
}
