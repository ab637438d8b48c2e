import type { ReactElement } from "react";

import { View } from "react-native";

import { Card } from "./Card";
import { Text } from "./Text";

export type Statistic = { label: string; value: string };

export function StatisticsCard({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <Card className="flex-row py-3">
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={`flex-1 items-center px-1.5 ${index > 0 ? "border-l border-line" : ""}`}
        >
          <Text variant="subtitle" isNumeric fitLength={6.5}>
            {value}
          </Text>
          <Text variant="small" tone="muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
