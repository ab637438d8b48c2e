import { addDays, type LocalDate, toInstant } from "../../src/domain/date/localDate";
import { MAX_QUANTITY } from "../../src/domain/merch/merchItem";
import { MAX_AMOUNT } from "../../src/domain/money/money";
import type { Language } from "../../src/domain/settings/settings";
import { SHORT_TEXT_LIMIT } from "../../src/domain/text/text";
import { createTypicalSample } from "./typicalSample";
import type { SampleData } from "./writeSample";

/** The typical sample with every text at its limit and every amount at its maximum. */
export function createLongestSample(today: LocalDate, language: Language): SampleData {
  const {
    idols = [],
    anniversaries = [],
    merch = [],
    expenses = [],
    diaryEntries = [],
  } = createTypicalSample(today, language);
  const filler = language === "ja" ? "とても長い限定記念の名前" : " with a wonderfully long name";
  const lengthen = (text: string | null, length: number): string =>
    (text ?? "").padEnd(length, filler).trim();
  return {
    settings: {
      monthlyBudget: MAX_AMOUNT,
      currencySymbol: "NT$",
      unexportedSince: toInstant(addDays(today, -40)).toISOString(),
    },
    idols: idols.map((idol) => ({
      ...idol,
      name: lengthen(idol.name, 50),
      genre: lengthen(idol.genre, SHORT_TEXT_LIMIT),
      notes: lengthen(idol.notes, 600),
    })),
    anniversaries: anniversaries.map((anniversary) => ({
      ...anniversary,
      title: lengthen(anniversary.title, 50),
    })),
    merch: merch.map((item) => ({
      ...item,
      name: lengthen(item.name, 80),
      price: MAX_AMOUNT,
      quantity: MAX_QUANTITY,
    })),
    expenses: expenses.map((expense) => ({
      ...expense,
      amount: MAX_AMOUNT,
      notes: lengthen(expense.notes, 200),
    })),
    diaryEntries: diaryEntries.map((entry) => ({
      ...entry,
      title: lengthen(entry.title, 80),
      venue: lengthen(entry.venue, SHORT_TEXT_LIMIT),
      seat: lengthen(entry.seat, SHORT_TEXT_LIMIT),
      text: lengthen(entry.text, 900),
    })),
  };
}
