import type { ReactElement } from "react";

import LayersIcon from "lucide-react-native/icons/layers";

import { useTranslation } from "../../hooks/useTranslation";
import { type FormParams, RECORD_FORM_ROUTES, useStackNavigation } from "../../navigation/routes";
import { MenuSheet } from "../common/MenuSheet";
import { RECORD_ICONS } from "../common/recordIcons";

type AddRecordSheetProps = {
  isVisible: boolean;
  title: string;
  kinds: readonly (keyof typeof RECORD_FORM_ROUTES)[];
  params?: FormParams;
  onClose: () => void;
};

export function AddRecordSheet({
  isVisible,
  title,
  kinds,
  params = {},
  onClose,
}: AddRecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const items = kinds.map((kind) => ({
    label: t(`records.add.${kind}`),
    icon: kind === "bulkMerch" ? LayersIcon : RECORD_ICONS[kind],
    onSelect: () => navigation.navigate(RECORD_FORM_ROUTES[kind], params),
  }));
  return <MenuSheet isVisible={isVisible} title={title} items={items} onClose={onClose} />;
}
