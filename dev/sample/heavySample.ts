import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

import { ANNIVERSARY_KINDS } from "../../src/domain/anniversary/anniversary";
import { DEFAULT_CATEGORIES } from "../../src/domain/category/category";
import { addDays, type LocalDate, toInstant } from "../../src/domain/date/localDate";
import { DIARY_KINDS, TICKET_STATUSES } from "../../src/domain/diary/diaryEntry";
import { canHaveExpense } from "../../src/domain/merch/linkedExpense";
import {
  clearUnusedMerchDates,
  MERCH_STATUSES,
  MERCH_TYPES,
} from "../../src/domain/merch/merchItem";
import { REMINDER_OFFSETS } from "../../src/domain/reminder/reminderOffset";
import { IDOL_COLORS } from "../../src/theme/colors";
import {
  buildAnniversary,
  buildDiaryEntry,
  buildExpense,
  buildIdol,
  buildMerchItem,
} from "./recordBuilders";
import type { SampleData } from "./writeSample";

type HeavySampleOptions = {
  today: LocalDate;
  seed: number;
  /** 1 gives 20 idols, 200 anniversaries, 5,000 merch items, 20,000 expenses and 2,000 entries. */
  scale: number;
  photoPaths: string[];
  /** Whether photos repeat until every record has some; otherwise each is used once. */
  sharesPhotos: boolean;
};

const TEN_YEARS_DAY_COUNT = 3652;
const NAMES = ["Aoi", "Hinata", "Momo", "Ren", "さくら", "ユナ", "Mio", "Haru", "凛", "Sora"];
const WORDS = [
  "Spring",
  "Tour",
  "Arena",
  "Birthday",
  "Encore",
  "Limited",
  "推し",
  "ライブ",
  "限定",
  "アクスタ",
  "最高",
  "遠征",
];

/** Ten years of records. A third of them belong to the main idol. */
export function createHeavySample({
  today,
  seed,
  scale,
  photoPaths,
  sharesPhotos,
}: HeavySampleOptions): SampleData {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  const pickItem = <T>(items: readonly T[]): T => items[pickInteger(0, items.length - 1)] as T;
  const pickWords = (count: number): string =>
    Array.from({ length: count }, () => pickItem(WORDS)).join(" ");
  const createRecords = <T>(count: number, build: (index: number, date: LocalDate) => T): T[] =>
    Array.from({ length: count * scale }, (_, index) =>
      build(
        index,
        addDays(today, Math.round(((index + 1) / (count * scale) - 1) * TEN_YEARS_DAY_COUNT)),
      ),
    );
  let photoIndex = 0;
  const takePhotoPath = (): string | null =>
    photoPaths[sharesPhotos ? photoIndex++ % photoPaths.length : photoIndex++] ?? null;

  const idols = createRecords(20, (index) =>
    buildIdol({
      name: `${NAMES[index % NAMES.length]}${index < NAMES.length ? "" : " II"}`,
      color: index === 0 ? "#3A7BD5" : pickItem(IDOL_COLORS).hex,
      photoPath: takePhotoPath(),
      fanSince: addDays(today, -TEN_YEARS_DAY_COUNT),
      isMain: index === 0,
    }),
  );
  const pickIdolId = (): string =>
    pickItem(idols.slice(0, pickInteger(0, 2) === 0 ? 1 : undefined)).id;

  const anniversaries = createRecords(200, () =>
    buildAnniversary({
      idolId: pickIdolId(),
      title: pickWords(2),
      kind: pickItem(ANNIVERSARY_KINDS),
      month: pickInteger(1, 12),
      day: pickInteger(1, 28),
      year: pickInteger(1995, 2020),
      reminders: REMINDER_OFFSETS.slice(0, pickInteger(0, 4)),
    }),
  );
  const diaryEntries = createRecords(2000, (_index, pastDate) => {
    const date = addDays(pastDate, 20);
    return buildDiaryEntry({
      date,
      idolId: pickIdolId(),
      title: pickWords(3),
      kind: pickItem(DIARY_KINDS),
      venue: `${pickItem(WORDS)} Hall ${pickInteger(1, 12)}`,
      text: pickWords(pickInteger(10, 120)),
      photoPaths: Array.from({ length: pickInteger(0, 5) }, takePhotoPath).filter(
        (path) => path !== null,
      ),
      ticketStatus: date > today ? pickItem(TICKET_STATUSES) : null,
      resultDate: addDays(date, -2),
      paymentDeadline: addDays(date, -1),
    });
  });
  const merch = createRecords(5000, (index, date) =>
    clearUnusedMerchDates(
      buildMerchItem({
        idolId: pickIdolId(),
        name: `${pickWords(2)} ${index + 1}`,
        type: pickItem(MERCH_TYPES),
        status: pickInteger(0, 9) === 0 ? pickItem(MERCH_STATUSES) : "owned",
        photoPath: takePhotoPath(),
        price: pickInteger(3, 90) * 110,
        quantity: pickItem([1, 1, 1, 2, 3]),
        purchaseDate: date,
        createdAt: toInstant(date).toISOString(),
      }),
    ),
  );
  const expenses = createRecords(20_000, (index, date) => {
    const item = index % 8 === 0 ? merch[index / 4] : undefined;
    return buildExpense({
      date,
      idolId: pickIdolId(),
      amount: pickInteger(2, 150) * 100,
      categoryId: pickItem(DEFAULT_CATEGORIES).id,
      notes: pickInteger(0, 3) === 0 ? null : pickWords(3),
      merchItemId: item && canHaveExpense(item) ? item.id : null,
      diaryEntryId: index % 5 === 0 ? (diaryEntries[Math.floor(index / 10)]?.id ?? null) : null,
    });
  });
  return {
    settings: { monthlyBudget: 1_500_000 * scale },
    idols,
    anniversaries,
    diaryEntries,
    merch,
    expenses,
  };
}
