import type { ReactElement } from "react";

import LayersIcon from "lucide-react-native/icons/layers";
import { View } from "react-native";

import { parseQuantity } from "../../domain/merch/merchForm";
import type { MerchItem } from "../../domain/merch/merchItem";
import { useMerchFormSource } from "../../hooks/merch";
import type { FormSource } from "../../hooks/useFormSource";
import { useTranslation } from "../../hooks/useTranslation";
import {
  type FormParams,
  type StackScreenProps,
  useStackNavigation,
} from "../../navigation/routes";
import { Button } from "../common/Button";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { MERCH_ICONS } from "../common/recordIcons";
import { DeleteButton } from "../form/DeleteButton";
import { FormScreen } from "../form/FormScreen";
import { SinglePhotoField } from "../form/SinglePhotoField";
import { TextField } from "../form/TextField";
import { MerchCommonFields } from "./MerchCommonFields";
import { useMerchForm } from "./useMerchForm";

function MerchForm({
  source,
  params,
}: {
  source: FormSource<MerchItem>;
  params: FormParams;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { form, photoImport, confirmAndDelete } = useMerchForm(source, params);
  const { getFieldProps, values } = form;
  const { record } = source;

  return (
    <FormScreen
      title={t(record ? "merch.editTitle" : "merch.newTitle")}
      form={form}
      photoImport={photoImport}
    >
      <SinglePhotoField
        {...getFieldProps("photoPath")}
        photoImport={photoImport}
        placeholderIcon={MERCH_ICONS[values.type]}
      />
      {record === null && (
        <View className="-my-3">
          <Button
            variant="text"
            icon={LayersIcon}
            label={t("records.add.bulkMerch")}
            onPress={() => navigation.replace("BulkMerchForm", { idolId: values.idolId })}
          />
        </View>
      )}
      <MerchCommonFields
        form={form}
        record={record}
        priceLabel={t("merch.price")}
        quantityField={
          <TextField
            {...getFieldProps("quantity")}
            label={t("merch.quantity")}
            inputMode="numeric"
            selectTextOnFocus
            hint={(parseQuantity(values.quantity) ?? 1) > 1 ? t("merch.priceIsTotal") : undefined}
          />
        }
      />
      <TextField {...getFieldProps("notes")} label={t("common.notes")} multiline />
      {record && (
        <DeleteButton
          form={form}
          recordId={record.id}
          label={t("merch.delete")}
          onDelete={() => confirmAndDelete(record)}
        />
      )}
    </FormScreen>
  );
}

export function MerchFormScreen({
  route: { params },
}: StackScreenProps<"MerchForm">): ReactElement {
  const source = useMerchFormSource(params.id ?? null);
  if (!source) return <RecordUnavailableScreen isLoading={source === undefined} />;
  return <MerchForm source={source} params={params} />;
}
