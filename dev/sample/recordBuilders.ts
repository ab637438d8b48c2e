import { v4 as createUuid } from "uuid";

import type { StoredAnniversary } from "../../src/domain/anniversary/anniversary";
import { DEFAULT_CATEGORIES, TICKETS_CATEGORY_ID } from "../../src/domain/category/category";
import { toLocalDate } from "../../src/domain/date/localDate";
import type { DiaryEntry } from "../../src/domain/diary/diaryEntry";
import type { Expense } from "../../src/domain/expense/expense";
import type { Idol } from "../../src/domain/idol/idol";
import type { StoredMerchItem } from "../../src/domain/merch/merchItem";

function createIdentity(): { id: string; createdAt: string } {
  return { id: createUuid(), createdAt: new Date().toISOString() };
}

export function buildIdol(fields: Partial<Idol> = {}): Idol {
  const identity = createIdentity();
  return {
    ...identity,
    updatedAt: identity.createdAt,
    name: "Aoi",
    genre: null,
    photoPath: null,
    color: "#3A7BD5",
    fanSince: null,
    notes: null,
    isMain: false,
    ...fields,
  };
}

export function buildAnniversary(fields: Partial<StoredAnniversary> = {}): StoredAnniversary {
  return {
    ...createIdentity(),
    idolId: null,
    title: "Birthday",
    kind: "birthday",
    month: 3,
    day: 12,
    year: null,
    yearly: true,
    reminders: [],
    ...fields,
  };
}

export function buildMerchItem(fields: Partial<StoredMerchItem> = {}): StoredMerchItem {
  return {
    ...createIdentity(),
    idolId: null,
    name: "Tour acrylic stand",
    type: "acrylicStand",
    status: "owned",
    photoPath: null,
    price: null,
    quantity: 1,
    purchaseDate: null,
    expectedDate: null,
    notes: null,
    ...fields,
  };
}

export function buildExpense(fields: Partial<Expense> = {}): Expense {
  return {
    ...createIdentity(),
    amount: 1000,
    idolId: null,
    categoryId: TICKETS_CATEGORY_ID,
    date: toLocalDate(new Date()),
    notes: null,
    merchItemId: null,
    diaryEntryId: null,
    ...fields,
  };
}

export function buildDiaryEntry(fields: Partial<DiaryEntry> = {}): DiaryEntry {
  return {
    ...createIdentity(),
    date: toLocalDate(new Date()),
    title: "Spring Tour",
    kind: "live",
    idolId: null,
    venue: null,
    seat: null,
    text: null,
    photoPaths: [],
    reminders: [],
    ticketStatus: null,
    resultDate: null,
    paymentDeadline: null,
    ...fields,
  };
}

export const CATEGORY_IDS = {
  tickets: DEFAULT_CATEGORIES[0].id,
  merch: DEFAULT_CATEGORIES[1].id,
  travel: DEFAULT_CATEGORIES[2].id,
  media: DEFAULT_CATEGORIES[3].id,
  other: DEFAULT_CATEGORIES[4].id,
};
