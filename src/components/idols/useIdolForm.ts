import { useState } from "react";

import type { DraftTarget } from "../../domain/draft/draft";
import {
  createIdolInputSchema,
  DEFAULT_THEME_COLOR,
  type Idol,
  type IdolInput,
} from "../../domain/idol/idol";
import { useCountLinkedRecords, useDeleteIdol, useSaveIdol } from "../../hooks/idols";
import type { FormSource } from "../../hooks/useFormSource";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useServices } from "../../hooks/useServices";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { type FormParams, useStackNavigation } from "../../navigation/routes";
import { useConfirmDelete } from "../form/useConfirmDelete";
import { type Form, useForm } from "../form/useForm";
import { useSinglePhotoImport } from "../form/useFormPhotos";
import type { PhotoImport } from "../form/usePhotoImport";

type IdolFormModel = {
  form: Form<IdolInput>;
  photoImport: PhotoImport;
  /** Why "Set as main" cannot be turned off, or null when it can. */
  mainLockReason: string | null;
  confirmAndDelete: (idol: Idol) => Promise<boolean>;
};

export function useIdolForm(
  { record, draft }: FormSource<Idol>,
  params: FormParams,
): IdolFormModel {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showAlert } = useServices();
  const { idols } = useReferenceData();
  const [isFirstIdol] = useState(idols.length === 0);
  const saveIdol = useSaveIdol();
  const deleteIdol = useDeleteIdol();
  const countLinkedRecords = useCountLinkedRecords();
  const confirmDelete = useConfirmDelete();
  const target: DraftTarget = { form: "idol", recordId: record?.id ?? null };

  const form = useForm<IdolInput, IdolInput>({
    initialValues: record ?? {
      name: "",
      genre: null,
      photoPath: null,
      color: DEFAULT_THEME_COLOR,
      fanSince: null,
      notes: null,
      isMain: isFirstIdol,
    },
    schema: createIdolInputSchema(useToday()),
    draft: { target, restored: draft },
    async save(input) {
      await saveIdol(target.recordId, input);
      return () => navigation.popTo("Tabs", { screen: "Idols" });
    },
  });
  const photoImport = useSinglePhotoImport(form, target, params);

  /** Resolves with whether to delete the idol's records too, or null on cancellation. */
  async function askAboutDeletion(idol: Idol): Promise<boolean | null> {
    const title = t("idol.deleteTitle", { name: idol.name });
    const count = await countLinkedRecords(idol.id);
    if (count === 0) return (await confirmDelete(title)) ? false : null;
    return showAlert({
      title,
      message: t("idol.deleteMessage", { count }),
      cancelLabel: t("common.cancel"),
      buttons: [
        { label: t("idol.deleteEverything"), value: true, isDestructive: true },
        { label: t("idol.deleteKeepingRecords"), value: false },
      ],
    });
  }

  async function confirmAndDelete(idol: Idol): Promise<boolean> {
    const deleteLinkedRecords = await askAboutDeletion(idol);
    if (deleteLinkedRecords === null) return false;
    await deleteIdol(idol.id, { deleteLinkedRecords });
    return true;
  }

  const currentMainReason = record?.isMain ? t("idol.mainLocked") : null;
  return {
    form,
    photoImport,
    mainLockReason: isFirstIdol ? t("idol.firstIsMain") : currentMainReason,
    confirmAndDelete,
  };
}
