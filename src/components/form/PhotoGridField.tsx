import { type ReactElement, useState } from "react";

import ImagePlusIcon from "lucide-react-native/icons/image-plus";
import StarIcon from "lucide-react-native/icons/star";
import TrashIcon from "lucide-react-native/icons/trash";
import { Pressable, View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { Badge } from "../common/Badge";
import { Icon } from "../common/Icon";
import { type MenuItem, MenuSheet } from "../common/MenuSheet";
import { PhotoImage } from "../common/PhotoImage";
import { Field } from "./Field";
import { PhotoImportStatus, PhotoSourceSheet } from "./PhotoImportControls";
import type { FieldProps } from "./useForm";
import type { PhotoImport } from "./usePhotoImport";

type PhotoGridFieldProps = FieldProps<string[]> & {
  photoImport: PhotoImport;
  limit: number;
  /** `cover` marks the first photo and lets another take its position; `number` numbers them all. */
  marking: "cover" | "number";
};

export function PhotoGridField({
  value: paths,
  onChange,
  error,
  photoImport,
  limit,
  marking,
}: PhotoGridFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [menuPath, setMenuPath] = useState<string | null>(null);
  const isImporting = photoImport.progress !== null;

  function createMenuItems(path: string): MenuItem[] {
    const otherPaths = paths.filter((other) => other !== path);
    const coverItem = {
      label: t("photo.makeCover"),
      icon: StarIcon,
      onSelect: () => onChange([path, ...otherPaths]),
    };
    const removeItem = {
      label: t("photo.remove"),
      icon: TrashIcon,
      onSelect: () => onChange(otherPaths),
    };
    return marking === "cover" && path !== paths[0] ? [coverItem, removeItem] : [removeItem];
  }

  return (
    <Field label={t("photo.gridLabel", { total: paths.length, limit })} error={error}>
      <View className="-m-1 flex-row flex-wrap">
        {paths.map((path, index) => (
          <Pressable
            key={path}
            role="button"
            aria-label={joinDetails(
              t("photo.numbered", { index: index + 1 }),
              marking === "cover" && index === 0 && t("photo.cover"),
            )}
            disabled={isImporting}
            onPress={() => setMenuPath(path)}
            className="w-1/4 p-1 active:opacity-70"
          >
            <View className="aspect-square items-start justify-end overflow-hidden rounded-input bg-fill p-1">
              <PhotoImage path={path} />
              {marking === "number" && <Badge variant="onPhoto" label={String(index + 1)} />}
              {marking === "cover" && index === 0 && (
                <Badge variant="onPhoto" label={t("photo.cover")} />
              )}
            </View>
          </Pressable>
        ))}
        {paths.length < limit && (
          <Pressable
            role="button"
            aria-label={t("photo.addMany")}
            disabled={isImporting}
            onPress={() => setIsSourceSheetOpen(true)}
            className="w-1/4 p-1 active:opacity-70"
          >
            <View className="aspect-square items-center justify-center rounded-input border border-dashed border-accent bg-tint">
              <Icon icon={ImagePlusIcon} size={26} tone="accent" />
            </View>
          </Pressable>
        )}
      </View>
      <PhotoImportStatus photoImport={photoImport} />
      <PhotoSourceSheet
        isVisible={isSourceSheetOpen}
        photoImport={photoImport}
        onClose={() => setIsSourceSheetOpen(false)}
      />
      <MenuSheet
        isVisible={menuPath !== null}
        title={t("photo.title")}
        items={menuPath === null ? [] : createMenuItems(menuPath)}
        onClose={() => setMenuPath(null)}
      />
    </Field>
  );
}
