import { Children, type ReactElement, type ReactNode } from "react";

import { View } from "react-native";

import { CARD_SHADOW } from "../../theme/palette";

type CardProps = { children: ReactNode; className?: string };

export function Card({ children, className = "" }: CardProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card border border-line bg-surface ${className}`}
      style={CARD_SHADOW}
    >
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <View className={index > 0 ? "border-t border-line" : ""}>{child}</View>
      ))}
    </Card>
  );
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's share of a card, for lists whose rows are recycled separately. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const corners = `${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card border-b" : ""}`;
  return (
    <View className={`mx-4 overflow-hidden border-x border-t border-line bg-surface ${corners}`}>
      {children}
    </View>
  );
}
