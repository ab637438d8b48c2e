import type { ReactElement } from "react";

import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";

import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useTranslation } from "../../hooks/useTranslation";
import { Notice } from "../common/Notice";
import { useConfirmDelete } from "./useConfirmDelete";
import type { FormDraft } from "./useFormDraft";

export function RestoredDraftNotice({
  draft,
  canReset,
}: {
  draft: FormDraft;
  canReset: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { runTask } = useGuardedTask();
  const confirmDelete = useConfirmDelete();

  async function confirmAndReset(): Promise<void> {
    if (await confirmDelete(t("form.deleteDraftTitle"))) await draft.reset();
  }

  return (
    <Notice
      icon={NotebookPenIcon}
      message={t("form.draftRestored")}
      actionLabel={t("form.startOver")}
      onAction={canReset ? () => runTask(confirmAndReset) : undefined}
    />
  );
}
