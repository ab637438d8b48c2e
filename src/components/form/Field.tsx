import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from "react";

import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Text } from "../common/Text";

/** The fields that currently show an error, so that the form can scroll to the first. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

type Props = {
  label: string;
  hint?: string;
  error?: string;
  isCentered?: boolean;
  children: ReactNode;
};

export function Field({ label, hint, error, isCentered = false, children }: Props): ReactElement {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  const alignment = isCentered ? "text-center" : "";
  useAnnouncement(error && `${label}: ${error}`);
  useEffect(() => {
    const view = viewRef.current;
    if (error === undefined || view === null) return;
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      <Text variant="small" weight="semibold" tone="muted" className={alignment}>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="small" weight="medium" tone="danger" className={alignment}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" tone="muted" className={alignment}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The frame of an input. */
export function getFrameClassName(error: string | undefined, isFocused = false): string {
  const restingBorder = isFocused ? "border-accent" : "border-line";
  return `min-h-12 flex-row items-center rounded-input border bg-surface ${error ? "border-danger" : restingBorder}`;
}
