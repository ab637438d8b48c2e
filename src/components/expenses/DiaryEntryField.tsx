import { memo, type ReactElement, type ReactNode, useState } from "react";

import { View } from "react-native";

import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import { useEntryChoices, useLinkedEntry } from "../../hooks/diary";
import { useHasRecords } from "../../hooks/idols";
import { useTranslation } from "../../hooks/useTranslation";
import { CardList } from "../common/Card";
import { NoMatches } from "../common/EmptyState";
import { LoadingState } from "../common/LoadingState";
import { RECORD_ICONS } from "../common/recordIcons";
import { SearchField } from "../common/SearchField";
import { Sheet } from "../common/Sheet";
import { DiaryEntryRow } from "../diary/DiaryEntryRow";
import { PickerField } from "../form/PickerField";
import type { FieldProps } from "../form/useForm";

function EntryChoices({ onSelect }: { onSelect: (id: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const entries = useEntryChoices(query);
  return (
    <>
      <SearchField label={t("diary.search")} value={query} onChange={setQuery} />
      {entries === undefined && <LoadingState />}
      {entries?.length === 0 && <NoMatches onClear={() => setQuery("")} />}
      {entries !== undefined && entries.length > 0 && (
        <CardList>
          {entries.map((entry) => (
            <DiaryEntryRow key={entry.id} entry={entry} onPress={() => onSelect(entry.id)} />
          ))}
        </CardList>
      )}
    </>
  );
}

/** Links an expense to a diary entry. It shows nothing until an entry exists. */
export const DiaryEntryField = memo(function DiaryEntryField({
  value,
  onChange,
}: FieldProps<string | null>): ReactNode {
  const { t } = useTranslation();
  const hasEntries = useHasRecords("diaryEntries", ALL_IDOLS);
  const entry = useLinkedEntry(value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!hasEntries) return null;
  return (
    <View>
      <PickerField
        label={t("expense.diaryEntry")}
        text={entry?.title ?? null}
        placeholder={t("expense.diaryEntryPlaceholder")}
        icon={RECORD_ICONS.diaryEntry}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={t("expense.diaryEntry")}
        onClose={() => setIsSheetOpen(false)}
      >
        <EntryChoices
          onSelect={(id) => {
            setIsSheetOpen(false);
            onChange(id);
          }}
        />
      </Sheet>
    </View>
  );
});
