import type { ReactElement, ReactNode } from "react";
import { useState } from "react";

import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import DownloadIcon from "lucide-react-native/icons/download";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import UploadIcon from "lucide-react-native/icons/upload";
import { View } from "react-native";

import type { BackupProgress } from "../../backup/task";
import { formatInteger } from "../../domain/money/money";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { BackupFlow } from "../../hooks/useBackupFlow";
import { useTranslation } from "../../hooks/useTranslation";
import { describeError } from "../../i18n/describeError";
import { usePalette } from "../../theme/ThemeScope";
import { Button } from "../common/Button";
import { IconTile } from "../common/Icon";
import { Notice } from "../common/Notice";
import { ProgressBar } from "../common/ProgressBar";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { RestoreSummary } from "./RestoreSummary";

type StatusHeaderProps = { icon: LucideIcon; title: string; message: string; color?: string };

function StatusHeader({ icon, title, message, color }: StatusHeaderProps): ReactElement {
  useAnnouncement(title);
  return (
    <View className="flex-row gap-3 pb-1">
      <IconTile icon={icon} color={color} size={44} />
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="label" weight="regular" tone="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

function describeProgress(t: TFunction, progress: BackupProgress | null): string {
  if (progress === null) return t("backup.readingRecords");
  if (progress.stage === "records") return t("backup.writingRecords");
  return t("backup.photoProgress", {
    index: formatInteger(progress.completedCount + 1),
    total: formatInteger(progress.totalCount),
  });
}

const DOUBLE_TAP_INTERVAL_MS = 500;

/** It appears where "Replace" was, so the second tap of a double tap is ignored. */
function CancelButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [shownAt] = useState(Date.now);
  return (
    <Button
      variant="secondary"
      label={t("common.cancel")}
      onPress={() => Date.now() - shownAt > DOUBLE_TAP_INTERVAL_MS && onPress()}
    />
  );
}

function BackupStep({ flow: { state, dismiss, confirmRestore } }: { flow: BackupFlow }): ReactNode {
  const { t } = useTranslation();
  const { danger } = usePalette();
  switch (state.step) {
    case "idle":
    case "picking":
      return null;
    case "running": {
      const { operation, progress } = state;
      const title = t(`backup.running.${operation}`);
      return (
        <>
          <StatusHeader
            icon={operation === "export" ? UploadIcon : DownloadIcon}
            title={title}
            message={describeProgress(t, progress)}
          />
          <ProgressBar
            label={title}
            fraction={progress ? (progress.completedCount + 1) / progress.totalCount : 0}
          />
          <CancelButton key={operation} onPress={dismiss} />
        </>
      );
    }
    case "confirming":
      return (
        <RestoreSummary
          staged={state.staged}
          onCancel={dismiss}
          onConfirm={() => confirmRestore(state.staged)}
        />
      );
    case "exported":
      return (
        <>
          <StatusHeader
            icon={ShieldCheckIcon}
            title={t("backup.exportedTitle")}
            message={t("backup.exportedMessage", { fileName: state.fileName })}
          />
          {state.skippedPhotoCount > 0 && (
            <Notice
              icon={ImageOffIcon}
              message={t("backup.skippedPhotos", { count: state.skippedPhotoCount })}
            />
          )}
          <Button label={t("common.done")} onPress={dismiss} />
        </>
      );
    case "restored":
      return (
        <>
          <StatusHeader
            icon={ShieldCheckIcon}
            title={t("backup.restoredTitle")}
            message={t("backup.restoredMessage")}
          />
          <Button label={t("common.done")} onPress={dismiss} />
        </>
      );
    case "failed":
      return (
        <>
          <StatusHeader
            icon={CircleAlertIcon}
            color={danger}
            title={t(state.operation === "export" ? "backup.exportFailed" : "backup.restoreFailed")}
            message={describeError(t, state.error)}
          />
          <Text variant="small" tone="muted">
            {t("backup.dataUnchanged")}
          </Text>
          <Button variant="secondary" label={t("common.close")} onPress={dismiss} />
        </>
      );
  }
}

/** One sheet serves every step, so that iOS never has to present during a dismissal. */
export function BackupSheet({ flow }: { flow: BackupFlow }): ReactElement {
  const { t } = useTranslation();
  const { step } = flow.state;
  return (
    <Sheet
      isVisible={step !== "idle" && step !== "picking"}
      title={t("backup.title")}
      hasHeader={false}
      isDismissible={step !== "running" && step !== "confirming"}
      onClose={flow.dismiss}
    >
      <BackupStep flow={flow} />
    </Sheet>
  );
}
