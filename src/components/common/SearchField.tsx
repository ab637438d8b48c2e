import type { ReactElement } from "react";

import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-input border border-line bg-surface pl-3.5">
      <Icon icon={SearchIcon} size={18} tone="muted" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 py-2"
      />
      {value !== "" && (
        <IconButton icon={XIcon} label={t("search.clear")} onPress={() => onChange("")} />
      )}
    </View>
  );
}
