import type { TFunction } from "i18next";
import type { z } from "zod";

import { formatAmount, formatPlainAmount, MAX_AMOUNT } from "../domain/money/money";
import type { ValidationCode } from "../domain/validation";

/** `decimals` is needed to state the amount limits in major units. */
export function describeIssue(t: TFunction, issue: z.core.$ZodIssue, decimals: number): string {
  const limit: number = (issue.code === "custom" && issue.params?.limit) || 0;
  return t(`validation.${issue.message as ValidationCode}`, {
    count: limit,
    context: limit === 0 ? "none" : undefined,
    minimum: formatAmount(1, decimals),
    maximum: formatAmount(MAX_AMOUNT, decimals),
    example: formatPlainAmount(1200 * 10 ** decimals, decimals),
    defaultValue: t("validation.invalid"),
  });
}
