import type { ReactElement } from "react";

import { MERCH_CATEGORY_ID, selectActiveCategoryId } from "../../domain/category/category";
import type { MerchCommonValues } from "../../domain/merch/merchForm";
import { MERCH_STATUSES, MERCH_TYPES, type MerchItem } from "../../domain/merch/merchItem";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import type { FormParams } from "../../navigation/routes";
import { Card } from "../common/Card";
import { Columns } from "../common/Columns";
import { ToggleRow } from "../common/ToggleRow";
import { AmountField } from "../form/AmountField";
import { CategoryField } from "../form/CategoryField";
import { ChipField, SegmentedField } from "../form/ChoiceField";
import { OptionalDateField } from "../form/DateField";
import { IdolField, useDefaultIdolId } from "../form/IdolField";
import { NotificationNotice, RemindedDateField } from "../form/ReminderField";
import { TextField } from "../form/TextField";
import type { Form } from "../form/useForm";
import { SimilarMerchItems } from "./SimilarMerchItems";

type MerchCommonFieldsProps = {
  form: Pick<Form<MerchCommonValues>, "values" | "getFieldProps">;
  /** The item being edited, or null for new items. */
  record: MerchItem | null;
  nameHint?: string;
  priceLabel: string;
  /** Set beside the price. */
  quantityField?: ReactElement;
};

export function useNewMerchValues(params: FormParams): MerchCommonValues {
  const { categories } = useReferenceData();
  return {
    idolId: useDefaultIdolId(params.idolId),
    name: "",
    type: "acrylicStand",
    status: "owned",
    price: "",
    purchaseDate: null,
    expectedDate: null,
    recordsExpense: false,
    categoryId: selectActiveCategoryId(categories, MERCH_CATEGORY_ID),
  };
}

export function MerchCommonFields({
  form,
  record,
  nameHint,
  priceLabel,
  quantityField,
}: MerchCommonFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, getFieldProps } = form;
  const isWanted = values.status === "wanted";
  const isPreordered = values.status === "preordered";
  const offersExpense = values.price.trim() !== "" && !isWanted && !record?.linkedExpenseId;

  return (
    <>
      <TextField {...getFieldProps("name")} label={t("common.name")} hint={nameHint} />
      {record === null && <SimilarMerchItems name={values.name} />}
      <IdolField {...getFieldProps("idolId")} />
      <ChipField
        {...getFieldProps("type")}
        label={t("merch.type")}
        options={MERCH_TYPES.map((value) => ({ value, label: t(`merch.types.${value}`) }))}
      />
      <SegmentedField
        {...getFieldProps("status")}
        label={t("merch.status")}
        options={MERCH_STATUSES.map((value) => ({ value, label: t(`merch.statuses.${value}`) }))}
      />
      <Columns>
        <AmountField {...getFieldProps("price")} label={priceLabel} />
        {quantityField}
      </Columns>
      {offersExpense && (
        <Card>
          <ToggleRow
            {...getFieldProps("recordsExpense")}
            role="checkbox"
            label={t("merch.recordAsExpense")}
          />
        </Card>
      )}
      {offersExpense && values.recordsExpense && <CategoryField {...getFieldProps("categoryId")} />}
      {!isWanted && (
        <OptionalDateField {...getFieldProps("purchaseDate")} label={t("merch.purchaseDate")} />
      )}
      {isPreordered && (
        <RemindedDateField
          {...getFieldProps("expectedDate")}
          label={t("merch.expectedDate")}
          hint={t("reminder.onTheDayHint")}
        />
      )}
      {isPreordered && values.expectedDate !== null && <NotificationNotice />}
    </>
  );
}
