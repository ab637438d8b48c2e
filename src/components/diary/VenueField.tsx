import { type ReactElement, useDeferredValue } from "react";

import { View } from "react-native";

import { useVenueSuggestions } from "../../hooks/diary";
import { useTranslation } from "../../hooks/useTranslation";
import { Chip, ChipScroller } from "../common/Chip";
import { TextField } from "../form/TextField";
import type { FieldProps } from "../form/useForm";

export function VenueField({ value, onChange, error }: FieldProps<string | null>): ReactElement {
  const { t } = useTranslation();
  const suggestions = useVenueSuggestions(useDeferredValue(value ?? ""));
  return (
    <View>
      <TextField label={t("diary.venue")} value={value} onChange={onChange} error={error} />
      {suggestions.length > 0 && (
        <View className="-mx-4 -mb-1 pt-1">
          <ChipScroller>
            {suggestions.map((venue) => (
              <Chip key={venue} role="button" label={venue} onPress={() => onChange(venue)} />
            ))}
          </ChipScroller>
        </View>
      )}
    </View>
  );
}
