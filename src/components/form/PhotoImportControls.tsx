import type { ReactElement, ReactNode } from "react";

import CameraIcon from "lucide-react-native/icons/camera";
import CameraOffIcon from "lucide-react-native/icons/camera-off";
import ImagesIcon from "lucide-react-native/icons/images";
import { View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { type MenuItem, MenuSheet } from "../common/MenuSheet";
import { Notice } from "../common/Notice";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import type { PhotoImport } from "./usePhotoImport";

type PhotoSourceSheetProps = {
  isVisible: boolean;
  photoImport: PhotoImport;
  extraItems?: MenuItem[];
  onClose: () => void;
};

export function PhotoSourceSheet({
  isVisible,
  photoImport,
  extraItems = [],
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const items: MenuItem[] = [
    {
      label: t("photo.fromLibrary"),
      icon: ImagesIcon,
      onSelect: () => photoImport.pickPhotos("library"),
    },
    {
      label: t("photo.fromCamera"),
      icon: CameraIcon,
      onSelect: () => photoImport.pickPhotos("camera"),
    },
    ...extraItems,
  ];
  return (
    <MenuSheet isVisible={isVisible} title={t("photo.title")} items={items} onClose={onClose} />
  );
}

/** Shows the import's progress, or why it failed. */
export function PhotoImportStatus({
  photoImport: { progress, problem },
}: {
  photoImport: PhotoImport;
}): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  if (progress !== null) {
    const label = t("photo.importing", {
      index: progress.completedCount + 1,
      total: progress.totalCount,
    });
    return (
      <View className="gap-1.5">
        <ProgressBar label={label} fraction={progress.completedCount / progress.totalCount} />
        <Text variant="small" tone="muted">
          {label}
        </Text>
      </View>
    );
  }
  if (problem === null) return null;
  return (
    <Notice
      icon={CameraOffIcon}
      message={problem.message}
      actionLabel={t("common.openSettings")}
      onAction={problem.isPermissionDenied ? openSystemSettings : undefined}
    />
  );
}
