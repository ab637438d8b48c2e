import { useState } from "react";

import { getMonth, type LocalMonth } from "../domain/date/localDate";
import { useToday } from "./useToday";

/** Month state that, while the current month is selected, moves on with it at midnight. */
export function useSelectedMonth(): [LocalMonth, (month: LocalMonth) => void] {
  const currentMonth = getMonth(useToday());
  const [otherMonth, setOtherMonth] = useState<LocalMonth | null>(null);
  return [
    otherMonth ?? currentMonth,
    (month) => setOtherMonth(month === currentMonth ? null : month),
  ];
}
