import type { ReactElement } from "react";

import {
  ANNIVERSARY_KINDS,
  type Anniversary,
  REFERENCE_LEAP_YEAR,
} from "../../domain/anniversary/anniversary";
import { createLocalDate, getDateParts } from "../../domain/date/localDate";
import { useAnniversaryFormSource } from "../../hooks/anniversaries";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import type { FormParams, StackScreenProps } from "../../navigation/routes";
import { CardList } from "../common/Card";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { ToggleRow } from "../common/ToggleRow";
import { SegmentedField } from "../form/ChoiceField";
import { DateField } from "../form/DateField";
import { DeleteButton } from "../form/DeleteButton";
import { FormScreen } from "../form/FormScreen";
import { IdolField } from "../form/IdolField";
import { NotificationNotice, ReminderField } from "../form/ReminderField";
import { TextField } from "../form/TextField";
import { useAnniversaryForm } from "./useAnniversaryForm";

function AnniversaryForm({
  record,
  params,
}: {
  record: Anniversary | null;
  params: FormParams;
}): ReactElement {
  const { t } = useTranslation();
  const { month, day } = getDateParts(useToday());
  const { form, changeSubject, setYearKnown, setYearly, dateHint, confirmAndDelete } =
    useAnniversaryForm(record, params);
  const { values, getFieldProps } = form;

  return (
    <FormScreen title={t(record ? "anniversary.editTitle" : "anniversary.newTitle")} form={form}>
      <IdolField value={values.idolId} onChange={(idolId) => changeSubject({ idolId })} />
      <SegmentedField
        label={t("common.kind")}
        options={ANNIVERSARY_KINDS.map((value) => ({
          value,
          label: t(`anniversary.kinds.${value}`),
        }))}
        value={values.kind}
        onChange={(kind) => changeSubject({ kind })}
      />
      <TextField {...getFieldProps("title")} label={t("common.title")} />
      <DateField
        {...getFieldProps("date")}
        label={t("common.date")}
        hint={dateHint}
        dateStyle={values.isYearKnown ? "longDate" : "longMonthDay"}
        defaultDate={
          values.isYearKnown ? undefined : createLocalDate(REFERENCE_LEAP_YEAR, month, day)
        }
      />
      <CardList>
        <ToggleRow
          value={values.isYearKnown}
          onChange={setYearKnown}
          label={t("anniversary.yearKnown")}
          hint={values.yearly ? undefined : t("validation.yearRequired")}
          isDisabled={!values.yearly}
        />
        <ToggleRow label={t("anniversary.yearly")} value={values.yearly} onChange={setYearly} />
      </CardList>
      <ReminderField {...getFieldProps("reminders")} />
      {values.reminders.length > 0 && <NotificationNotice />}
      {record && (
        <DeleteButton
          form={form}
          recordId={record.id}
          label={t("anniversary.delete")}
          onDelete={() => confirmAndDelete(record)}
        />
      )}
    </FormScreen>
  );
}

export function AnniversaryFormScreen({
  route: { params },
}: StackScreenProps<"AnniversaryForm">): ReactElement {
  const source = useAnniversaryFormSource(params.id ?? null);
  if (!source) return <RecordUnavailableScreen isLoading={source === undefined} />;
  return <AnniversaryForm record={source.record} params={params} />;
}
