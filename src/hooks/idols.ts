import { deleteIdol, saveIdol } from "../actions/idolActions";
import { getMonth } from "../domain/date/localDate";
import type { Idol } from "../domain/idol/idol";
import type { IdolFilter, IdolLinkedTable } from "../domain/idol/idolFilter";
import { type IdolStatistics, loadIdolStatistics } from "../queries/idolStatistics";
import { countLinkedRecords, hasRecords } from "../repositories/idolLinkRepository";
import { findIdol } from "../repositories/idolRepository";
import { type BoundAction, useAction } from "./useAction";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { type FormSourceResult, useFormSource } from "./useFormSource";
import { useServices } from "./useServices";
import { useToday } from "./useToday";

export function useIdolStatistics(id: string): IdolStatistics | undefined {
  const month = getMonth(useToday());
  return useDatabaseQuery(["idolStatistics", id, month], (executor) =>
    loadIdolStatistics(executor, id, month),
  );
}

export function useHasRecords(table: IdolLinkedTable, idol: IdolFilter): boolean | undefined {
  return useDatabaseQuery(
    ["hasRecords", table, idol],
    (executor) => hasRecords(executor, table, idol),
    { isOptional: true },
  );
}

export function useIdolFormSource(id: string | null): FormSourceResult<Idol> {
  return useFormSource(findIdol, id, "idol");
}

export function useCountLinkedRecords(): (idolId: string) => Promise<number> {
  const { database } = useServices();
  return (idolId) => countLinkedRecords(database, idolId);
}

export function useSaveIdol(): BoundAction<typeof saveIdol> {
  return useAction(saveIdol);
}

export function useDeleteIdol(): BoundAction<typeof deleteIdol> {
  return useAction(deleteIdol);
}
