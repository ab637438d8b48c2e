import type { ReactElement } from "react";

import TrashIcon from "lucide-react-native/icons/trash";

import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useStackNavigation } from "../../navigation/routes";
import { Button } from "../common/Button";
import type { FormStatus } from "./useForm";

type DeleteButtonProps = {
  form: FormStatus;
  recordId: string;
  label: string;
  /** Asks for confirmation and deletes. Resolves with whether the record was deleted. */
  onDelete: () => Promise<boolean>;
};

export function DeleteButton({ form, recordId, label, onDelete }: DeleteButtonProps): ReactElement {
  const navigation = useStackNavigation();
  const { runTask } = useGuardedTask();

  /** Closes the form, and the deleted record's detail screen beneath it. */
  function closeRecordScreens(): void {
    const params = navigation.getState().routes.at(-2)?.params;
    navigation.pop(params && "id" in params && params.id === recordId ? 2 : 1);
  }

  async function deleteRecord(): Promise<void> {
    if (!(await onDelete())) return;
    await form.draft.discard();
    form.exit(closeRecordScreens);
  }

  return (
    <Button
      variant="dangerText"
      icon={TrashIcon}
      label={label}
      onPress={() => runTask(deleteRecord)}
    />
  );
}
