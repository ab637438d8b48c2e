import { memo, type ReactNode, useState } from "react";

import { View } from "react-native";

import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import { Chip, ChipScroller } from "../common/Chip";
import { IdolChip } from "../idols/IdolChips";
import { Field } from "./Field";
import type { FieldProps } from "./useForm";

/** Shows nothing until an idol exists. */
export const IdolField = memo(function IdolField({
  value,
  onChange,
}: FieldProps<string | null>): ReactNode {
  const { t } = useTranslation();
  const { idols } = useReferenceData();
  // The initial choice leads, so that it is visible however many idols there are.
  const [leadingId] = useState(value);
  if (idols.length === 0) return null;
  const orderedIdols = [
    ...idols.filter(({ id }) => id === leadingId),
    ...idols.filter(({ id }) => id !== leadingId),
  ];
  return (
    <Field label={t("common.idol")}>
      <View className="-mx-4">
        <ChipScroller>
          {orderedIdols.map((idol) => (
            <IdolChip
              key={idol.id}
              idol={idol}
              isSelected={idol.id === value}
              onPress={() => onChange(idol.id)}
            />
          ))}
          <Chip
            label={t("common.none")}
            isSelected={value === null}
            onPress={() => onChange(null)}
          />
        </ChipScroller>
      </View>
    </Field>
  );
});

/** Returns the idol that a new record starts with: the requested one, or else the main idol. */
export function useDefaultIdolId(requestedId: string | null | undefined): string | null {
  const { mainIdol } = useReferenceData();
  return requestedId === undefined ? (mainIdol?.id ?? null) : requestedId;
}
