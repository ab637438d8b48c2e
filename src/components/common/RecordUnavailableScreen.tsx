import type { ReactElement } from "react";

import { useNavigation } from "@react-navigation/native";
import FileXIcon from "lucide-react-native/icons/file-x";
import { View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { EmptyState } from "./EmptyState";
import { LoadingState } from "./LoadingState";
import { StackScreen } from "./Screen";

/** Stands in for a record's screen while the record loads, and after it has been deleted. */
export function RecordUnavailableScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isLoading) {
    return (
      <View className="flex-1 justify-center bg-background">
        <LoadingState />
      </View>
    );
  }
  return (
    <StackScreen title="">
      <EmptyState
        icon={FileXIcon}
        title={t("common.deletedTitle")}
        message={t("common.deletedMessage")}
        actionLabel={t("common.goBack")}
        onAction={navigation.goBack}
      />
    </StackScreen>
  );
}
