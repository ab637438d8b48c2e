import { strToU8 } from "fflate";
import Papa from "papaparse";

import { toLocalDate } from "../domain/date/localDate";
import { formatPlainAmount } from "../domain/money/money";
import { getCurrency } from "../domain/settings/settings";
import { i18n } from "../i18n/i18n";
import { listCategories } from "../repositories/categoryRepository";
import { listExpenses } from "../repositories/expenseRepository";
import { listIdols } from "../repositories/idolRepository";
import { getStoredSettings } from "../repositories/settingsRepository";
import type { AppServices } from "./appServices";
import { getLanguage } from "./getLanguage";
import { createTimeSlicer } from "./timeSlicer";

const PAGE_ROW_COUNT = 500;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Spreadsheets evaluate a cell that starts with one of these, in either character width. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;

function formatCsvLines(rows: string[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Writes every expense, newest first, to the temporary directory and returns the file's name. */
export async function exportExpensesCsv(services: AppServices): Promise<string> {
  const t = i18n.getFixedT(await getLanguage(services));
  const fileName = `tomoshi-expenses-${toLocalDate(new Date())}.csv`;
  const yieldIfDue = createTimeSlicer();
  const writer = await services.temporaryDirectory.openWriter(fileName);
  try {
    // One transaction keeps the pages consistent with each other.
    await services.database.runTransaction(async (transaction) => {
      const { symbol, decimals } = getCurrency(await getStoredSettings(transaction));
      const namedRecords = [
        ...(await listIdols(transaction)),
        ...(await listCategories(transaction)),
      ];
      const names = new Map<string | null, string>(namedRecords.map(({ id, name }) => [id, name]));
      const header = [
        t("common.date"),
        `${t("expense.amount")} (${symbol})`,
        t("expense.category"),
        t("common.idol"),
        t("common.notes"),
      ];
      await writer.write(strToU8(BYTE_ORDER_MARK + formatCsvLines([header])));

      for (let offset = 0; ; offset += PAGE_ROW_COUNT) {
        const expenses = await listExpenses(transaction, {}, { offset, limit: PAGE_ROW_COUNT });
        if (expenses.length === 0) break;
        const rows = expenses.map((expense) => [
          expense.date,
          formatPlainAmount(expense.amount, decimals),
          names.get(expense.categoryId) ?? "",
          names.get(expense.idolId) ?? "",
          expense.notes ?? "",
        ]);
        await writer.write(strToU8(formatCsvLines(rows)));
        await yieldIfDue();
      }
    });
  } finally {
    await writer.close();
  }
  return fileName;
}
