import { type ReactElement, type ReactNode, useRef } from "react";

import { useScrollToTop } from "@react-navigation/native";
import { ScrollView } from "react-native";

import { useScrollEndPadding } from "./AddButton";

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: useScrollEndPadding() }}
    >
      {children}
    </ScrollView>
  );
}
