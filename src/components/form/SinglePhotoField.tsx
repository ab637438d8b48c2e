import { type ReactElement, useState } from "react";

import type { LucideIcon } from "lucide-react-native";
import CameraIcon from "lucide-react-native/icons/camera";
import TrashIcon from "lucide-react-native/icons/trash";
import { Pressable, View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { CARD_SHADOW } from "../../theme/palette";
import { Icon } from "../common/Icon";
import type { MenuItem } from "../common/MenuSheet";
import { PhotoImage, TintedPlaceholder } from "../common/PhotoImage";
import { PhotoImportStatus, PhotoSourceSheet } from "./PhotoImportControls";
import type { FieldProps } from "./useForm";
import type { PhotoImport } from "./usePhotoImport";

type SinglePhotoFieldProps = FieldProps<string | null> & {
  photoImport: PhotoImport;
  placeholderIcon: LucideIcon;
};

export function SinglePhotoField({
  value,
  onChange,
  photoImport,
  placeholderIcon,
}: SinglePhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removeItem: MenuItem = {
    label: t("photo.remove"),
    icon: TrashIcon,
    onSelect: () => onChange(null),
  };
  return (
    <View className="gap-3">
      <Pressable
        role="button"
        aria-label={t(value === null ? "photo.add" : "photo.change")}
        disabled={photoImport.progress !== null}
        onPress={() => setIsSheetOpen(true)}
        className="self-center px-2.5 pb-1.5 active:opacity-70"
      >
        <View className="size-[124px] overflow-hidden rounded-[32px] border border-line">
          <PhotoImage
            path={value}
            placeholder={<TintedPlaceholder icon={placeholderIcon} iconSize={44} />}
          />
        </View>
        <View
          className="absolute bottom-0 right-0 size-10 items-center justify-center rounded-full border border-line bg-surface"
          style={CARD_SHADOW}
        >
          <Icon icon={CameraIcon} />
        </View>
      </Pressable>
      <PhotoImportStatus photoImport={photoImport} />
      <PhotoSourceSheet
        isVisible={isSheetOpen}
        photoImport={photoImport}
        extraItems={value === null ? [] : [removeItem]}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
