import { useState } from "react";

import { ALL_IDOLS, type IdolFilter, UNASSIGNED } from "../domain/idol/idolFilter";
import { useReferenceData } from "./useReferenceData";

/** Filter state that falls back to all idols when the selected idol is deleted. */
export function useIdolFilter(
  initialFilter: IdolFilter = ALL_IDOLS,
): [IdolFilter, (filter: IdolFilter) => void] {
  const { idols, getIdol } = useReferenceData();
  const [filter, setFilter] = useState(initialFilter);
  const isAvailable = filter === UNASSIGNED ? idols.length > 0 : getIdol(filter) !== undefined;
  return [isAvailable ? filter : ALL_IDOLS, setFilter];
}
