import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";

/** Returns a function that asks before something is deleted, and resolves with the answer. */
export function useConfirmDelete(): (title: string, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { showAlert } = useServices();
  return async (title, message = t("form.deleteMessage")) => {
    const answer = await showAlert({
      title,
      message,
      cancelLabel: t("common.cancel"),
      buttons: [{ label: t("common.delete"), value: true, isDestructive: true }],
    });
    return answer === true;
  };
}
