import type { ReactElement } from "react";

import { View } from "react-native";

import { type Currency, DECIMAL_COUNTS, formatMoney } from "../../domain/money/money";
import { currencySchema } from "../../domain/settings/settings";
import { useSaveCurrency } from "../../hooks/settings";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import type { StackScreenProps } from "../../navigation/routes";
import { Card } from "../common/Card";
import { Chip, ChipWrap } from "../common/Chip";
import { Text } from "../common/Text";
import { SegmentedField } from "../form/ChoiceField";
import { FormScreen } from "../form/FormScreen";
import { TextField } from "../form/TextField";
import { useForm } from "../form/useForm";

const COMMON_SYMBOLS = ["¥", "$", "€", "£", "₩", "NT$", "฿", "₱", "Rp"];
const EXAMPLE_FACE_VALUE = 3000;

export function CurrencyFormScreen({ navigation }: StackScreenProps<"CurrencyForm">): ReactElement {
  const { t } = useTranslation();
  const saveCurrency = useSaveCurrency();
  const form = useForm<Currency, Currency>({
    initialValues: useReferenceData().currency,
    schema: currencySchema,
    errorFields: { amountsWouldRound: "decimals", amountsOutOfRange: "decimals" },
    async save(currency) {
      await saveCurrency(currency);
      return navigation.goBack;
    },
  });
  const { values, getFieldProps } = form;

  return (
    <FormScreen title={t("settings.currency")} form={form}>
      <Card className="items-center gap-1 px-4 py-5">
        <Text variant="figure" isNumeric fitLength={13}>
          {formatMoney(EXAMPLE_FACE_VALUE * 10 ** values.decimals, {
            ...values,
            symbol: values.symbol.trim(),
          })}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {t("settings.currencyHint")}
        </Text>
      </Card>
      <View className="gap-1">
        <TextField {...getFieldProps("symbol")} label={t("settings.symbol")} autoCorrect={false} />
        <ChipWrap>
          {COMMON_SYMBOLS.map((symbol) => (
            <Chip
              key={symbol}
              label={symbol}
              isSelected={symbol === values.symbol}
              onPress={() => form.update({ symbol })}
            />
          ))}
        </ChipWrap>
      </View>
      <SegmentedField
        {...getFieldProps("decimals")}
        label={t("settings.decimals")}
        options={DECIMAL_COUNTS.map((value) => ({ value, label: String(value) }))}
      />
    </FormScreen>
  );
}
