import { type ReactElement, useRef } from "react";

import type { LucideIcon } from "lucide-react-native";

import { useServices } from "../../hooks/useServices";
import { CardList } from "./Card";
import { IconTile } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

export type MenuItem = {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  onSelect: () => void;
};

type MenuSheetProps = { isVisible: boolean; title: string; items: MenuItem[]; onClose: () => void };

/** Calls `onSelect` after the sheet has closed, because iOS cannot present anything before then. */
export function MenuSheet({ isVisible, title, items, onClose }: MenuSheetProps): ReactElement {
  const { playHaptic } = useServices();
  const chosenItemRef = useRef<MenuItem | null>(null);

  function chooseItem(item: MenuItem): void {
    playHaptic("selection");
    chosenItemRef.current = item;
    onClose();
  }

  function runChosenItem(): void {
    chosenItemRef.current?.onSelect();
    chosenItemRef.current = null;
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onHidden={runChosenItem}>
      <CardList>
        {items.map((item) => (
          <Row
            key={item.label}
            title={item.label}
            leading={item.icon && <IconTile icon={item.icon} />}
            isSelected={item.isSelected}
            onPress={() => chooseItem(item)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
