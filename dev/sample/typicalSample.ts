import type { AnniversaryKind, StoredAnniversary } from "../../src/domain/anniversary/anniversary";
import {
  getDateParts,
  getDaysInMonth,
  type LocalDate,
  toInstant,
} from "../../src/domain/date/localDate";
import type { Expense } from "../../src/domain/expense/expense";
import type { Idol } from "../../src/domain/idol/idol";
import type { StoredMerchItem } from "../../src/domain/merch/merchItem";
import type { Language } from "../../src/domain/settings/settings";
import { buildAnniversary, buildExpense, CATEGORY_IDS } from "./recordBuilders";
import { createSampleContext, type SampleContext } from "./sampleContext";
import { createTypicalDiary } from "./typicalDiary";
import { createTypicalMerch } from "./typicalMerch";
import type { SampleData } from "./writeSample";

function createAnniversaries({ getDate, translate, idols }: SampleContext): StoredAnniversary[] {
  function buildUpcoming(
    idol: Idol,
    kind: AnniversaryKind,
    title: string,
    dayCount: number,
    ordinal: number,
  ): StoredAnniversary {
    const { year, month, day } = getDateParts(getDate(dayCount));
    const firstYear = year - ordinal;
    return buildAnniversary({
      idolId: idol.id,
      kind,
      title,
      month,
      day: Math.min(day, getDaysInMonth(firstYear, month)),
      year: firstYear,
      reminders: kind === "birthday" ? ["sameDay", "dayBefore"] : [],
    });
  }
  const { aoi, hinata, momo, ren } = idols;
  return [
    buildUpcoming(aoi, "birthday", translate("Aoi's birthday", "あおいの誕生日"), 2, 26),
    buildUpcoming(aoi, "firstLive", translate("First live", "初ライブ"), 22, 3),
    buildUpcoming(hinata, "debut", translate("Debut day", "デビュー記念日"), 41, 5),
    buildUpcoming(momo, "birthday", translate("Momo's birthday", "ももの誕生日"), 96, 21),
    buildUpcoming(hinata, "birthday", translate("Hinata's birthday", "ひなたの誕生日"), 150, 23),
    buildUpcoming(aoi, "debut", translate("Aoi's debut", "あおいのデビュー記念日"), 201, 6),
    buildUpcoming(ren, "other", translate("First lead role", "初主演の日"), 260, 2),
  ];
}

function createExpenses(
  { getDate, translate, idols }: SampleContext,
  merch: StoredMerchItem[],
  concertId: string | null,
): Expense[] {
  const { aoi, hinata, momo } = idols;
  const concert = { idolId: aoi.id, diaryEntryId: concertId };
  const monthlyExpenses = Array.from({ length: 16 }, (_, index) => [
    buildExpense({
      date: getDate(-5 - index * 30),
      amount: 490,
      idolId: hinata.id,
      categoryId: CATEGORY_IDS.media,
      notes: translate("Channel membership", "メンバーシップ"),
    }),
    buildExpense({
      date: getDate(-24 - index * 30),
      amount: 6600 + ((index * 7) % 5) * 3300,
      idolId: (index % 3 === 1 ? momo : aoi).id,
      notes: translate("Fan club lottery", "FC先行"),
    }),
    buildExpense({
      date: getDate(-21 - index * 29),
      amount: 2400 + ((index * 5) % 7) * 1900,
      idolId: aoi.id,
      categoryId: CATEGORY_IDS.travel,
      notes: translate("Train fare", "交通費"),
    }),
  ]);
  return [
    ...monthlyExpenses.flat(),
    ...merch.flatMap(({ id, idolId, name, price, purchaseDate }) =>
      price && purchaseDate
        ? buildExpense({
            merchItemId: id,
            idolId,
            notes: name,
            amount: price,
            date: purchaseDate,
            categoryId: CATEGORY_IDS.merch,
          })
        : [],
    ),
    buildExpense({
      ...concert,
      date: getDate(-2),
      amount: 8200,
      categoryId: CATEGORY_IDS.travel,
      notes: translate("Night bus to Osaka", "大阪行き夜行バス"),
    }),
    buildExpense({
      ...concert,
      date: getDate(-3),
      amount: 9800,
      notes: translate("Tour ticket, day 2", "ツアー2日目"),
    }),
  ];
}

export function createTypicalSample(today: LocalDate, language: Language): SampleData {
  const context = createSampleContext(today, language);
  const merch = createTypicalMerch(context);
  const diaryEntries = createTypicalDiary(context);
  return {
    settings: { monthlyBudget: 50_000, lastBackupAt: toInstant(context.getDate(-3)).toISOString() },
    idols: Object.values(context.idols),
    anniversaries: createAnniversaries(context),
    merch,
    diaryEntries,
    expenses: createExpenses(context, merch, diaryEntries[0]?.id ?? null),
  };
}
