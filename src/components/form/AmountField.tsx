import type { ReactElement } from "react";

import { View } from "react-native";

import { type Currency, formatPlainAmount } from "../../domain/money/money";
import { useReferenceData } from "../../hooks/useReferenceData";
import { FONT_FAMILIES } from "../../theme/fonts";
import { Input } from "../common/Input";
import { Text } from "../common/Text";
import { Field } from "./Field";
import { TextField } from "./TextField";
import type { FieldProps } from "./useForm";

type AmountFieldProps = FieldProps<string> & { label: string; hint?: string; autoFocus?: boolean };

function getInputMode({ decimals }: Currency): "numeric" | "decimal" {
  return decimals === 0 ? "numeric" : "decimal";
}

/** Returns the text with which an amount field starts. */
export function getAmountText(amount: number | null | undefined, { decimals }: Currency): string {
  // Without grouping, so that adding or removing a digit leaves a valid amount.
  return amount ? formatPlainAmount(amount, decimals) : "";
}

export function AmountField(props: AmountFieldProps): ReactElement {
  const { currency } = useReferenceData();
  return <TextField prefix={currency.symbol} inputMode={getInputMode(currency)} {...props} />;
}

/** The large, centred amount that leads a form. */
export function LeadingAmountField({
  label,
  value,
  onChange,
  error,
  hint,
  autoFocus,
}: AmountFieldProps): ReactElement {
  const { currency } = useReferenceData();
  const fontSize = value.length > 7 ? 36 : 52;
  return (
    <Field label={label} error={error} hint={hint} isCentered>
      <View className="flex-row items-center justify-center">
        <Text variant="title" tone="muted" isNumeric>
          {currency.symbol}
        </Text>
        <Input
          aria-label={label}
          value={value}
          onChange={onChange}
          autoFocus={autoFocus}
          inputMode={getInputMode(currency)}
          placeholder="0"
          allowFontScaling={false}
          className="h-[72px] shrink py-0 pl-1 pr-0"
          // An input does not size itself to its text. No Outfit digit is wider than 0.68 em.
          style={{
            fontFamily: FONT_FAMILIES.en.bold,
            fontSize,
            width: Math.max(1, value.length) * fontSize * 0.68 + 16,
          }}
        />
      </View>
    </Field>
  );
}
