import type { ReactElement } from "react";

import { Chip, ChipWrap } from "../common/Chip";
import { type Option, SegmentedControl } from "../common/SegmentedControl";
import { Field } from "./Field";
import type { FieldProps } from "./useForm";

type ChoiceFieldProps<Value> = FieldProps<Value> & { label: string; options: Option<Value>[] };

/** For up to four short options. */
export function SegmentedField<Value extends string | number>({
  label,
  error,
  ...props
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field label={label} error={error}>
      <SegmentedControl {...props} />
    </Field>
  );
}

export function ChipField<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <ChipWrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipWrap>
    </Field>
  );
}
