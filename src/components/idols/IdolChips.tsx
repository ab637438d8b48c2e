import type { ReactElement, ReactNode } from "react";
import { memo } from "react";

import type { Idol } from "../../domain/idol/idol";
import type { IdolLinkedTable } from "../../domain/idol/idolFilter";
import { ALL_IDOLS, type IdolFilter, UNASSIGNED } from "../../domain/idol/idolFilter";
import { useHasRecords } from "../../hooks/idols";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import { Chip, ChipScroller } from "../common/Chip";
import { IdolAvatar } from "./IdolPicture";

type IdolChipProps = { idol: Idol; isSelected: boolean; onPress: () => void };

export function IdolChip({ idol, isSelected, onPress }: IdolChipProps): ReactElement {
  return (
    <Chip
      label={idol.name}
      leading={<IdolAvatar idol={idol} size={24} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

type IdolFilterChipsProps = {
  /** "Unassigned" is offered when this table has such records. */
  table: IdolLinkedTable;
  value: IdolFilter;
  onChange: (filter: IdolFilter) => void;
  /** Takes the position of the "All" chip; pressing the selected chip then clears the filter. */
  leadingChip?: ReactElement;
};

export const IdolFilterChips = memo(function IdolFilterChips({
  table,
  value,
  onChange,
  leadingChip,
}: IdolFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { idols } = useReferenceData();
  const hasUnassigned = useHasRecords(table, UNASSIGNED);
  const toggleFilter = (filter: IdolFilter): void =>
    onChange(filter === value ? ALL_IDOLS : filter);
  if (idols.length === 0 && !leadingChip) return null;
  return (
    <ChipScroller>
      {leadingChip ?? (
        <Chip
          label={t("common.all")}
          isSelected={value === ALL_IDOLS}
          onPress={() => onChange(ALL_IDOLS)}
        />
      )}
      {idols.map((idol) => (
        <IdolChip
          key={idol.id}
          idol={idol}
          isSelected={idol.id === value}
          onPress={() => toggleFilter(idol.id)}
        />
      ))}
      {(hasUnassigned || value === UNASSIGNED) && (
        <Chip
          label={t("common.unassigned")}
          isSelected={value === UNASSIGNED}
          onPress={() => toggleFilter(UNASSIGNED)}
        />
      )}
    </ChipScroller>
  );
});
