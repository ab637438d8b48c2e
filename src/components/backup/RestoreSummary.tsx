import type { ReactElement } from "react";

import { View } from "react-native";

import { COLLECTION_NAMES } from "../../backup/format";
import type { StagedRestore } from "../../backup/restoreBackup";
import { formatInteger } from "../../domain/money/money";
import { useLanguage } from "../../hooks/useLanguage";
import { useTranslation } from "../../hooks/useTranslation";
import { formatInstant } from "../../i18n/formatDate";
import { Button } from "../common/Button";
import { CardList } from "../common/Card";
import { Columns } from "../common/Columns";
import { Text } from "../common/Text";

const BYTES_PER_MEGABYTE = 1_000_000;

const SUMMARY_ROWS = COLLECTION_NAMES.filter((name) => name !== "categories");

function CountRow({
  label,
  current,
  backup,
}: {
  label: string;
  current: number;
  backup: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t("backup.countRow", { label, current, backup })}
      className="min-h-10 flex-row flex-wrap content-center items-center justify-end gap-x-2 px-4 py-1"
    >
      <Text className="grow">{label}</Text>
      <Text tone="muted" isNumeric className="text-right">
        {formatInteger(current)}
      </Text>
      <Text weight="bold" isNumeric className="min-w-16 text-right">
        {formatInteger(backup)}
      </Text>
    </View>
  );
}

type RestoreSummaryProps = { staged: StagedRestore; onCancel: () => void; onConfirm: () => void };

export function RestoreSummary({ staged, onCancel, onConfirm }: RestoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  const date = formatInstant(new Date(staged.exportedAt), "dateTime", useLanguage());
  const size = formatInteger(Math.ceil(staged.fileSize / BYTES_PER_MEGABYTE));
  return (
    <>
      <View>
        <Text role="heading" variant="subtitle">
          {t("backup.confirmTitle")}
        </Text>
        <Text variant="small" tone="muted">
          {t("backup.origin", { date, size })}
        </Text>
      </View>
      <CardList>
        <View aria-hidden className="flex-row justify-end gap-2 px-4 py-2">
          <Text variant="small" tone="muted">
            {t("backup.nowColumn")}
          </Text>
          <Text variant="small" weight="semibold" tone="muted" className="min-w-16 text-right">
            {t("backup.backupColumn")}
          </Text>
        </View>
        {SUMMARY_ROWS.map((name) => (
          <CountRow
            key={name}
            label={t(`backup.collections.${name}`)}
            current={staged.currentCounts[name]}
            backup={staged.backupCounts[name]}
          />
        ))}
      </CardList>
      <Text variant="small" tone="muted">
        {t("backup.confirmMessage")}
      </Text>
      <Columns>
        <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
        <Button variant="danger" label={t("backup.replace")} onPress={onConfirm} />
      </Columns>
    </>
  );
}
