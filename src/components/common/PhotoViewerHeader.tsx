import type { ReactElement } from "react";

import XIcon from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "../../hooks/useTranslation";
import { Badge } from "./Badge";
import { IconButton } from "./IconButton";

type PhotoViewerHeaderProps = { index: number; count: number; onClose: () => void };

export function PhotoViewerHeader({ index, count, onClose }: PhotoViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="flex-row items-center justify-between px-3.5"
      style={{ paddingTop: useSafeAreaInsets().top + 6 }}
    >
      <IconButton icon={XIcon} label={t("common.close")} variant="onPhoto" onPress={onClose} />
      {count > 1 && <Badge variant="onPhoto" label={`${index + 1} / ${count}`} />}
    </View>
  );
}
