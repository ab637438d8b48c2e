import type { ReactElement } from "react";

import { useTranslation } from "../../hooks/useTranslation";
import { type FormParams, RECORD_FORM_ROUTES, useStackNavigation } from "../../navigation/routes";
import type { RecordKind } from "../../queries/records";
import { EmptyPrompt } from "../common/EmptyPrompt";
import { EmptyState } from "../common/EmptyState";
import { RECORD_ICONS } from "../common/recordIcons";

type FirstRecordProps = { kind: RecordKind; params?: FormParams };

/** The first-use state of a whole screen. */
export function FirstRecordState({ kind, params = {} }: FirstRecordProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={RECORD_ICONS[kind]}
      title={t(`records.emptyTitle.${kind}`)}
      message={t(`records.emptyMessage.${kind}`)}
      actionLabel={t(`records.addFirst.${kind}`)}
      onAction={() => navigation.navigate(RECORD_FORM_ROUTES[kind], params)}
    />
  );
}

/** The first-use state of a block within a screen. */
export function FirstRecordPrompt({
  kind,
  params = {},
  title,
}: FirstRecordProps & { title?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyPrompt
      icon={RECORD_ICONS[kind]}
      title={title ?? t(`records.emptyTitle.${kind}`)}
      message={t(`records.emptyMessage.${kind}`)}
      onPress={() => navigation.navigate(RECORD_FORM_ROUTES[kind], params)}
    />
  );
}
