import { type ReactElement, useState } from "react";

import type { LucideIcon } from "lucide-react-native";

import { useGuardedTask } from "../../hooks/useGuardedTask";
import { Icon } from "../common/Icon";
import { MenuSheet } from "../common/MenuSheet";
import { Row } from "../common/Row";
import type { Option } from "../common/SegmentedControl";

type SettingRowProps = { icon: LucideIcon; title: string; value?: string; onPress: () => void };

export function SettingRow({ icon, ...props }: SettingRowProps): ReactElement {
  return <Row leading={<Icon icon={icon} size={22} tone="accent" />} hasChevron {...props} />;
}

type ChoiceSettingRowProps<Value> = {
  icon: LucideIcon;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSave: (value: Value) => Promise<void>;
};

export function ChoiceSettingRow<Value>({
  icon,
  title,
  options,
  value,
  onSave,
}: ChoiceSettingRowProps<Value>): ReactElement {
  const { runTask } = useGuardedTask();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <MenuSheet
        isVisible={isSheetOpen}
        title={title}
        items={options.map((option) => ({
          label: option.label,
          isSelected: option.value === value,
          onSelect: () => runTask(() => onSave(option.value)),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
