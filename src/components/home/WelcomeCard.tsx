import type { ReactElement } from "react";

import { LinearGradient } from "expo-linear-gradient";
import HeartIcon from "lucide-react-native/icons/heart";
import PlusIcon from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import type { BackupFlow } from "../../hooks/useBackupFlow";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import { mixColors } from "../../theme/palette";
import { usePalette } from "../../theme/ThemeScope";
import { Button } from "../common/Button";
import { Text } from "../common/Text";

export function WelcomeCard({ backupFlow }: { backupFlow: BackupFlow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { surface, primary, tint } = usePalette();
  return (
    <View className="gap-1 overflow-hidden rounded-sheet px-5 pb-2 pt-4">
      <LinearGradient
        colors={[tint, mixColors(surface, primary, 0.42)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="self-center rounded-full p-3" style={{ backgroundColor: `${surface}66` }}>
        <View className="size-[84px] items-center justify-center rounded-full bg-surface">
          <HeartIcon size={42} color={primary} fill={primary} />
        </View>
      </View>
      <Text
        role="heading"
        variant="subtitle"
        className="text-center"
        style={{ fontSize: 24, lineHeight: 32 }}
      >
        {t("home.welcomeTitle")}
      </Text>
      <Text className="pb-3 text-center">{t("records.emptyMessage.idol")}</Text>
      <Button
        icon={PlusIcon}
        label={t("records.addFirst.idol")}
        onPress={() => navigation.navigate("IdolForm", {})}
      />
      <Button
        variant="text"
        label={t("home.restore")}
        isBusy={backupFlow.state.step === "picking"}
        onPress={backupFlow.startRestore}
      />
    </View>
  );
}
