import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";

import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "../../hooks/useTranslation";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { ScreenFooter, StackScreen } from "../common/Screen";
import { InvalidFieldsContext } from "./Field";
import { RestoredDraftNotice } from "./RestoredDraftNotice";
import type { FormStatus } from "./useForm";
import type { PhotoImport } from "./usePhotoImport";

/** The footer's height, and room for a field's message. */
const KEYBOARD_CLEARANCE = 112;
const FOOTER_HEIGHT = 76;

type FormScreenProps = {
  title: string;
  form: FormStatus;
  saveLabel?: string;
  /** The form cannot be saved or reset during an import. */
  photoImport?: PhotoImport;
  children: ReactNode;
};

/** Keeps Save above the keyboard, and scrolls to the first invalid field after a refused save. */
export function FormScreen({
  title,
  form,
  saveLabel,
  photoImport,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const { submitCount, isSubmitting, saveError, draft } = form;

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || isSubmitting || content === null) return;
    let firstTop = Infinity;
    for (const field of invalidFields) {
      field.measureLayout(content, (_left, top) => {
        firstTop = Math.min(firstTop, top);
        scrollRef.current?.scrollTo({ y: Math.max(0, firstTop - 16) });
      });
    }
  }, [submitCount, isSubmitting, invalidFields]);

  return (
    <StackScreen title={title} isForm>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        extraKeyboardSpace={FOOTER_HEIGHT - bottom}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View ref={contentRef} collapsable={false} className="gap-4 px-4 pb-8 pt-1">
          {draft.isRestored && (
            <RestoredDraftNotice draft={draft} canReset={!photoImport?.progress} />
          )}
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ScreenFooter>
          {saveError !== null && (
            <Notice icon={CircleAlertIcon} message={t("form.saveFailed", { reason: saveError })} />
          )}
          <Button
            label={saveLabel ?? t("common.save")}
            isBusy={isSubmitting}
            isDisabled={Boolean(photoImport?.progress)}
            onPress={form.submit}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </StackScreen>
  );
}
