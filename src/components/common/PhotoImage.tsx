import { type ReactElement, type ReactNode, useState } from "react";

import { Image } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { usePalette } from "../../theme/ThemeScope";
import { Icon } from "./Icon";

type PhotoImageProps = {
  path: string | null;
  /** Shown when there is no photo. */
  placeholder?: ReactNode;
  /** Shown when the file is missing; a crossed-out image icon by default. */
  missingPlaceholder?: ReactNode;
};

/** Fills its parent, which sets the size and the corners. */
export function PhotoImage({ path, placeholder, missingPlaceholder }: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const { photoDirectory } = useServices();
  // The path is stored because a recycled cell keeps its state.
  const [missingPath, setMissingPath] = useState<string | null>(null);

  if (path === null) return placeholder;
  if (path === missingPath) {
    return (
      missingPlaceholder ?? (
        <View
          accessible
          role="img"
          aria-label={t("photo.missing")}
          className="absolute inset-0 items-center justify-center bg-fill"
        >
          <Icon icon={ImageOffIcon} tone="muted" />
        </View>
      )
    );
  }
  return (
    <Image
      source={{ uri: photoDirectory.getUri(path) }}
      recyclingKey={path}
      contentFit="cover"
      // A disk cache would keep a second copy of a photo after it is deleted.
      cachePolicy="memory"
      accessibilityLabel=""
      onError={() => setMissingPath(path)}
      style={StyleSheet.absoluteFill}
    />
  );
}

type TintedPlaceholderProps = { color?: string; icon: LucideIcon; iconSize: number };

export function TintedPlaceholder({
  color,
  icon: Glyph,
  iconSize,
}: TintedPlaceholderProps): ReactElement {
  const { tint, accent } = usePalette(color);
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ backgroundColor: tint }}
    >
      <Glyph size={iconSize} color={accent} strokeWidth={1.5} />
    </View>
  );
}
