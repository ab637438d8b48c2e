import type { ReactElement } from "react";

import type { Draft, DraftTarget } from "../../domain/draft/draft";
import {
  type BulkMerchFormValues,
  type BulkMerchSubmission,
  createBulkMerchFormSchema,
  MAX_BULK_PHOTO_COUNT,
} from "../../domain/merch/merchForm";
import { useAddMerchItems, useBulkMerchFormSource } from "../../hooks/merch";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import {
  type FormParams,
  type StackScreenProps,
  useStackNavigation,
} from "../../navigation/routes";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { FormScreen } from "../form/FormScreen";
import { PhotoGridField } from "../form/PhotoGridField";
import { useForm } from "../form/useForm";
import { useMultiplePhotoImport } from "../form/useFormPhotos";
import { MerchCommonFields, useNewMerchValues } from "./MerchCommonFields";

const DRAFT_TARGET: DraftTarget = { form: "bulkMerch", recordId: null };

function BulkMerchForm({
  draft,
  params,
}: {
  draft: Draft | null;
  params: FormParams;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { currency } = useReferenceData();
  const addMerchItems = useAddMerchItems();
  const form = useForm<BulkMerchFormValues, BulkMerchSubmission>({
    initialValues: { ...useNewMerchValues(params), type: "tradingCard", photoPaths: [] },
    schema: createBulkMerchFormSchema(currency),
    draft: { target: DRAFT_TARGET, restored: draft },
    async save(submission) {
      await addMerchItems(submission);
      return navigation.goBack;
    },
  });
  const photoImport = useMultiplePhotoImport(form, DRAFT_TARGET, params, MAX_BULK_PHOTO_COUNT);
  const count = form.values.photoPaths.length;

  return (
    <FormScreen
      title={t("merch.bulkTitle")}
      form={form}
      saveLabel={count > 0 ? t("merch.bulkSave", { count }) : undefined}
      photoImport={photoImport}
    >
      <PhotoGridField
        {...form.getFieldProps("photoPaths")}
        photoImport={photoImport}
        limit={MAX_BULK_PHOTO_COUNT}
        marking="number"
      />
      <MerchCommonFields
        form={form}
        record={null}
        nameHint={t("merch.bulkNameHint")}
        priceLabel={t("merch.priceEach")}
      />
    </FormScreen>
  );
}

export function BulkMerchFormScreen({
  route: { params },
}: StackScreenProps<"BulkMerchForm">): ReactElement {
  const source = useBulkMerchFormSource();
  if (!source) return <RecordUnavailableScreen isLoading />;
  return <BulkMerchForm draft={source.draft} params={params} />;
}
