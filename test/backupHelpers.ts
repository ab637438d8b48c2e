import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import {
  buildAnniversary,
  buildDiaryEntry,
  buildExpense,
  buildIdol,
  buildMerchItem,
} from "../dev/sample/recordBuilders";
import type { SampleData } from "../dev/sample/writeSample";
import { exportBackup } from "../src/backup/exportBackup";
import { commitRestore, stageRestore } from "../src/backup/restoreBackup";
import type { TaskOptions } from "../src/backup/task";
import type { TestServices } from "./testServices";

/** A few records of every kind, with every link and three photos. */
export function createSmallSample(prefix = "a"): SampleData {
  const idol = buildIdol({
    name: `あおい ${prefix}`,
    isMain: true,
    photoPath: `${prefix}-idol.jpg`,
  });
  const item = buildMerchItem({
    idolId: idol.id,
    price: 3000,
    quantity: 3,
    status: "preordered",
    expectedDate: "2026-05-20",
    photoPath: `${prefix}-merch.jpg`,
  });
  const entry = buildDiaryEntry({
    idolId: idol.id,
    date: "2026-04-05",
    ticketStatus: "won",
    paymentDeadline: "2026-03-20",
    photoPaths: [`${prefix}-entry.jpg`],
  });
  return {
    settings: { currencySymbol: "$", currencyDecimals: 2, monthlyBudget: 50_000 },
    idols: [idol],
    anniversaries: [buildAnniversary({ idolId: idol.id, reminders: ["sameDay"] })],
    merch: [item],
    diaryEntries: [entry],
    expenses: [buildExpense({ idolId: idol.id, merchItemId: item.id, diaryEntryId: entry.id })],
  };
}

export async function exportBytes(services: TestServices) {
  const { fileName } = await exportBackup(services);
  return services.temporaryDirectory.files.get(fileName);
}

export function stageBytes(services: TestServices, bytes: Uint8Array, options?: TaskOptions) {
  services.temporaryDirectory.files.set("picked", bytes);
  return stageRestore(services, "picked", options);
}

export async function restoreBytes(services: TestServices, bytes: Uint8Array) {
  await commitRestore(services, await stageBytes(services, bytes));
}

/** Unzips `bytes`, lets `editEntries` change or replace the entries, and zips them with DEFLATE. */
export function rezip(
  bytes: Uint8Array,
  editEntries: (entries: Record<string, Uint8Array>) => unknown,
) {
  const entries = unzipSync(bytes);
  return zipSync(editEntries(entries) ?? entries);
}

export function editJsonEntry(bytes: Uint8Array, name: string, editValue: (value) => unknown) {
  return rezip(bytes, (entries) => {
    const value = JSON.parse(strFromU8(entries[name]));
    editValue(value);
    entries[name] = strToU8(JSON.stringify(value));
  });
}
