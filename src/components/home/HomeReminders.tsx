import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import XIcon from "lucide-react-native/icons/x";
import { View } from "react-native";

import type { Draft } from "../../domain/draft/draft";
import { useDiscardDraft } from "../../hooks/drafts";
import { useDismissBackupReminder } from "../../hooks/settings";
import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { RECORD_FORM_ROUTES, useStackNavigation } from "../../navigation/routes";
import { Card } from "../common/Card";
import { IconTile } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";
import { useConfirmDelete } from "../form/useConfirmDelete";

type ReminderCardProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  dismissLabel: string;
  onPress: () => void;
  onDismiss: () => Promise<void>;
};

function ReminderCard({
  icon,
  title,
  message,
  dismissLabel,
  onPress,
  onDismiss,
}: ReminderCardProps): ReactElement {
  const { runTask } = useGuardedTask();
  return (
    <Card className="flex-row items-center pr-1">
      <View className="flex-1">
        <Row
          title={title}
          subtitle={message}
          leading={<IconTile icon={icon} />}
          onPress={onPress}
        />
      </View>
      <IconButton icon={XIcon} label={dismissLabel} onPress={() => runTask(onDismiss)} />
    </Card>
  );
}

export function BackupReminder({ onExport }: { onExport: () => void }): ReactElement {
  const { t } = useTranslation();
  const dismissReminder = useDismissBackupReminder();
  return (
    <ReminderCard
      icon={ShieldCheckIcon}
      title={t("home.backupTitle")}
      message={t("home.backupMessage")}
      dismissLabel={t("home.backupDismiss")}
      onPress={onExport}
      onDismiss={dismissReminder}
    />
  );
}

/** Offers the form that was open when the app was killed. */
export function DraftReminder({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirmDelete = useConfirmDelete();
  const discardDraft = useDiscardDraft();
  const name = draft.values.title ?? draft.values.name;
  return (
    <ReminderCard
      icon={NotebookPenIcon}
      title={t("home.draftTitle")}
      message={joinDetails(t(`home.draftForms.${draft.form}`), typeof name === "string" && name)}
      dismissLabel={t("home.draftDiscard")}
      onPress={() =>
        navigation.navigate(RECORD_FORM_ROUTES[draft.form], { id: draft.recordId ?? undefined })
      }
      onDismiss={async () => {
        if (await confirmDelete(t("form.deleteDraftTitle"))) await discardDraft(draft);
      }}
    />
  );
}
