import { type ReactElement, useState } from "react";

import { View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { LinkButton } from "./Button";
import { Text } from "./Text";

const COLLAPSED_LINE_COUNT = 4;
/** About what four lines hold in Japanese. */
const COLLAPSED_LENGTH = 100;

/** Keeps long text from pushing the rest of a screen away. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > COLLAPSED_LENGTH || text.split("\n").length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {isLong && (
        <LinkButton
          label={t(isExpanded ? "common.showLess" : "common.showMore")}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
