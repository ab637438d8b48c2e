import type { ReactElement } from "react";

import type { TFunction } from "i18next";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import { View } from "react-native";

import { getDayDifference, type LocalDate, toLocalDate } from "../../domain/date/localDate";
import { useBackupFlow } from "../../hooks/useBackupFlow";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Columns } from "../common/Columns";
import { IconTile } from "../common/Icon";
import { Row } from "../common/Row";
import { BackupSheet } from "./BackupSheet";

function describeLastExport(t: TFunction, lastBackupAt: string | null, today: LocalDate): string {
  if (lastBackupAt === null) return t("backup.neverExported");
  const count = getDayDifference(today, toLocalDate(new Date(lastBackupAt)));
  return count <= 0 ? t("backup.exportedToday") : t("backup.exportedDaysAgo", { count });
}

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { lastBackupAt } = useReferenceData().settings;
  const flow = useBackupFlow();
  return (
    <Card className="pb-3.5 pt-1">
      <Row
        title={t("backup.title")}
        subtitle={describeLastExport(t, lastBackupAt, today)}
        leading={<IconTile icon={ShieldCheckIcon} />}
      />
      <View className="px-3.5">
        <Columns>
          <Button label={t("backup.export")} onPress={flow.startExport} />
          <Button
            variant="secondary"
            label={t("backup.restore")}
            isBusy={flow.state.step === "picking"}
            onPress={flow.startRestore}
          />
        </Columns>
      </View>
      <BackupSheet flow={flow} />
    </Card>
  );
}
