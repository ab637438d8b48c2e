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
  const font = { fontFamily: FONT_FAMILIES.en.bold, fontSize: value.length > 7 ? 36 : 52 };
  return (
    <Field label={label} error={error} hint={hint} isCentered>
      <View className="flex-row items-center justify-center pl-8">
        <Text variant="title" tone="muted" isNumeric>
          {currency.symbol}
        </Text>
        <View className="h-[72px] shrink justify-center pl-1 pr-9">
          {/* An input does not size itself to its text, so this invisible copy does, with room for a digit. */}
          <Text
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            className="opacity-0"
            style={font}
          >
            {value || "0"}
          </Text>
          <Input
            aria-label={label}
            value={value}
            onChange={onChange}
            autoFocus={autoFocus}
            inputMode={getInputMode(currency)}
            placeholder="0"
            allowFontScaling={false}
            className="absolute left-0 h-[72px] w-full py-0 pl-1 pr-0"
            style={font}
          />
        </View>
      </View>
    </Field>
  );
}
