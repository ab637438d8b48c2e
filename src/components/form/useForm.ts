import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { FormikErrors } from "formik";
import { useFormik } from "formik";
import { Keyboard } from "react-native";
import type { z } from "zod";

import { AppError, type AppErrorCode } from "../../domain/errors";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { describeError } from "../../i18n/describeError";
import { describeIssue } from "../../i18n/describeIssue";
import { useDiscardGuard } from "./useDiscardGuard";
import { type DraftOptions, type FormDraft, useDraftValues, useFormDraft } from "./useFormDraft";

/** Runs once the form may be left, and navigates away. */
export type FormExit = () => void;

export type FieldProps<Value> = { value: Value; onChange: (value: Value) => void; error?: string };

/** The part of a form that does not depend on its values. */
export type FormStatus = {
  submit: () => void;
  isSubmitting: boolean;
  submitCount: number;
  /** A failure that belongs to no field. */
  saveError: string | null;
  /** Leaves without asking about unsaved changes. */
  exit: (navigate: FormExit) => void;
  draft: FormDraft;
};

export type Form<Values> = FormStatus & {
  values: Values;
  update: (changes: Partial<Values>) => void;
  getFieldProps: <Field extends keyof Values & string>(field: Field) => FieldProps<Values[Field]>;
};

type ChangeHandler = (value: unknown) => void;

type FormOptions<Values, Output> = {
  initialValues: Values;
  schema: z.ZodType<Output, unknown>;
  /** Resolves with how to leave, or with null when the user backed out of a question. */
  save: (output: Output) => Promise<FormExit | null>;
  /** The field at which to show each of these failures of `save`. */
  errorFields?: Partial<Record<AppErrorCode, keyof Values & string>>;
  /** Makes the values survive the process being killed. */
  draft?: DraftOptions;
};

/** An emptied text field equals the null that it started from. */
function getChangedValues(
  values: Record<string, unknown>,
  initialValues: Record<string, unknown>,
): Record<string, unknown> {
  const serialize = (value: unknown): string => JSON.stringify(value ?? "");
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => serialize(value) !== serialize(initialValues[field]),
    ),
  );
}

/** Validates on save and, once that has failed, on every change. A failure keeps all values. */
export function useForm<Values extends Record<string, unknown>, Output>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const { schema, save, errorFields } = options;
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { currency } = useReferenceData();
  const [initialValues] = useState(options.initialValues);
  const startValues = useDraftValues(initialValues, options.draft);
  // Stable handlers let memoised fields skip the render that each keystroke causes.
  const [changeHandlers] = useState<Record<string, ChangeHandler>>({});
  const [saveError, setSaveError] = useState<string | null>(null);
  const [pendingExit, setPendingExit] = useState<{ navigate: FormExit } | null>(null);
  // Formik's isSubmitting has not changed yet for a second tap in the same frame.
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues: startValues,
    validateOnChange: false,
    validateOnBlur: false,
    validate(values) {
      const errors: Record<string, string> = {};
      for (const issue of schema.safeParse(values).error?.issues ?? []) {
        errors[String(issue.path[0])] ??= describeIssue(t, issue, currency.decimals);
      }
      return errors as FormikErrors<Values>;
    },
    async onSubmit(values, { setFieldError }) {
      setSaveError(null);
      try {
        const navigate = await save(schema.parse(values));
        if (navigate === null) return;
        playHaptic("success");
        setPendingExit({ navigate });
      } catch (error) {
        const field = error instanceof AppError ? errorFields?.[error.code] : undefined;
        if (field) setFieldError(field, describeError(t, error));
        else setSaveError(describeError(t, error));
      }
    },
  });
  const { values, errors, submitCount, isSubmitting } = formik;
  const isExiting = pendingExit !== null;
  const exit = (navigate: FormExit): void => setPendingExit({ navigate });

  const revalidate = useEffectEvent((currentValues: Values) => {
    if (submitCount > 0) formik.validateForm(currentValues);
  });
  useEffect(() => revalidate(values), [values]);

  const changedValues = getChangedValues(values, initialValues);
  const draft = useFormDraft(options.draft, {
    values,
    changedValues,
    isPaused: isSubmitting || isExiting,
    resetValues: () => formik.resetForm({ values: initialValues }),
  });
  const isDirty = Object.keys(changedValues).length > 0;
  useDiscardGuard({ isDirty, isSubmitting, isExiting, draft, exit });
  // This follows the render in which the guard is released.
  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  function update(changes: Partial<Values>): void {
    for (const [field, value] of Object.entries(changes)) formik.setFieldValue(field, value);
  }

  function getChangeHandler(field: string): ChangeHandler {
    changeHandlers[field] ??= (value) => formik.setFieldValue(field, value);
    return changeHandlers[field];
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current || isExiting) return;
    isSubmittingRef.current = true;
    Keyboard.dismiss();
    await formik.submitForm();
    isSubmittingRef.current = false;
  }

  return {
    values,
    update,
    getFieldProps: (field) => ({
      value: values[field],
      onChange: getChangeHandler(field),
      error: errors[field] as string | undefined,
    }),
    submit,
    isSubmitting: isSubmitting || isExiting,
    submitCount,
    saveError,
    exit,
    draft,
  };
}
