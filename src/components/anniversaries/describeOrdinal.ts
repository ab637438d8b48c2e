import type { TFunction } from "i18next";

import type { AnniversaryDate, AnniversaryKind } from "../../domain/anniversary/anniversary";
import { getOrdinal } from "../../domain/anniversary/occurrence";
import type { LocalDate } from "../../domain/date/localDate";

/** Returns "turns 26" for a birthday and "3rd anniversary" otherwise, or null without an ordinal. */
export function describeOrdinal(
  t: TFunction,
  anniversary: AnniversaryDate & { kind: AnniversaryKind },
  occurrence: LocalDate,
): string | null {
  const count = getOrdinal(anniversary, occurrence);
  if (count === null) return null;
  return anniversary.kind === "birthday"
    ? t("anniversary.turns", { age: count })
    : t("anniversary.nth", { count, ordinal: true });
}
