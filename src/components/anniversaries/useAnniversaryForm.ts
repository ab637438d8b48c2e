import type { TFunction } from "i18next";

import {
  ANNIVERSARY_TITLE_LIMIT,
  type Anniversary,
  type AnniversaryFormValues,
  type AnniversaryInput,
  anniversaryFormSchema,
  REFERENCE_LEAP_YEAR,
} from "../../domain/anniversary/anniversary";
import { getNextOccurrence, getOriginalDate } from "../../domain/anniversary/occurrence";
import {
  getDateParts,
  getDayDifference,
  getYear,
  type LocalDate,
} from "../../domain/date/localDate";
import { useDeleteAnniversary, useSaveAnniversary } from "../../hooks/anniversaries";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { type FormParams, useStackNavigation } from "../../navigation/routes";
import { useDefaultIdolId } from "../form/IdolField";
import { useConfirmDelete } from "../form/useConfirmDelete";
import { type Form, useForm } from "../form/useForm";
import { describeOrdinal } from "./describeOrdinal";

type Values = AnniversaryFormValues;

type AnniversaryFormModel = {
  form: Form<Values>;
  /** Applies `changes`, and suggests a new title unless the user has written their own. */
  changeSubject: (changes: Partial<Pick<Values, "idolId" | "kind">>) => void;
  setYearKnown: (isYearKnown: boolean) => void;
  setYearly: (yearly: boolean) => void;
  /** "turns 26 in 2 days", or undefined without a date. */
  dateHint: string | undefined;
  confirmAndDelete: (anniversary: Anniversary) => Promise<boolean>;
};

function toFormValues(anniversary: Anniversary): Values {
  const { idolId, title, kind, yearly, reminders, year } = anniversary;
  return {
    idolId,
    title,
    kind,
    yearly,
    reminders,
    date: getOriginalDate(anniversary),
    isYearKnown: year !== null,
  };
}

function describeNextOccurrence(
  t: TFunction,
  values: Values,
  today: LocalDate,
): string | undefined {
  if (values.date === null) return undefined;
  const { year, month, day } = getDateParts(values.date);
  const anniversary = { ...values, month, day, year: values.isYearKnown ? year : null };
  const occurrence = getNextOccurrence(anniversary, today);
  if (occurrence === null) return t("common.passed");
  const count = getDayDifference(occurrence, today);
  return joinDetails(
    count === 0 ? t("common.today") : t("common.inDays", { count }),
    describeOrdinal(t, anniversary, occurrence),
  );
}

export function useAnniversaryForm(
  record: Anniversary | null,
  params: FormParams,
): AnniversaryFormModel {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { getIdol } = useReferenceData();
  const today = useToday();
  const idolId = useDefaultIdolId(params.idolId);
  const saveAnniversary = useSaveAnniversary();
  const deleteAnniversary = useDeleteAnniversary();
  const confirmDelete = useConfirmDelete();

  function suggestTitle({ idolId, kind }: Pick<Values, "idolId" | "kind">): string {
    if (kind === "other") return "";
    const name = getIdol(idolId)?.name;
    const title = name && t(`anniversary.suggestions.${kind}`, { name });
    return title && title.length <= ANNIVERSARY_TITLE_LIMIT
      ? title
      : t(`anniversary.kinds.${kind}`);
  }

  const form = useForm<Values, AnniversaryInput>({
    initialValues: record
      ? toFormValues(record)
      : {
          idolId,
          kind: "birthday",
          title: suggestTitle({ idolId, kind: "birthday" }),
          date: params.date ?? null,
          // A calendar day tells when the anniversary recurs, not when it began.
          isYearKnown: params.date === undefined,
          yearly: true,
          reminders: [],
        },
    schema: anniversaryFormSchema,
    async save(input) {
      await saveAnniversary(record?.id ?? null, input);
      return navigation.goBack;
    },
  });
  const { values, update } = form;

  return {
    form,
    changeSubject(changes) {
      const isSuggested = values.title.trim() === "" || values.title === suggestTitle(values);
      update(
        isSuggested ? { ...changes, title: suggestTitle({ ...values, ...changes }) } : changes,
      );
    },
    setYearKnown(isYearKnown) {
      // The reference year is not the user's, so the date has to be chosen again.
      const hasReferenceYear = values.date !== null && getYear(values.date) === REFERENCE_LEAP_YEAR;
      update(isYearKnown && hasReferenceYear ? { isYearKnown, date: null } : { isYearKnown });
    },
    setYearly(yearly) {
      const date =
        values.date === null || values.isYearKnown
          ? values.date
          : getNextOccurrence({ ...getDateParts(values.date), year: null, yearly: true }, today);
      update({ yearly, date, isYearKnown: true });
    },
    dateHint: describeNextOccurrence(t, values, today),
    async confirmAndDelete({ id, title }) {
      if (!(await confirmDelete(t("form.deleteTitle", { name: title })))) return false;
      await deleteAnniversary(id);
      return true;
    },
  };
}
