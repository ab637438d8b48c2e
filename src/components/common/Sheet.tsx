import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";

import XIcon from "lucide-react-native/icons/x";
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScreenBlur } from "../../hooks/useScreenBlur";
import { useTranslation } from "../../hooks/useTranslation";
import { ThemeScope, usePalette } from "../../theme/ThemeScope";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const SLIDE_DISTANCE = 120;

type SheetProps = {
  isVisible: boolean;
  title: string;
  /** Without a header, `title` only names the sheet for screen readers. */
  hasHeader?: boolean;
  /** The backdrop, the close button or Android's back button was pressed. */
  onClose: () => void;
  /** The sheet has left the screen, so another system interface can be presented. */
  onHidden?: () => void;
  /** Whether a tap on the backdrop closes the sheet. */
  isDismissible?: boolean;
  children: ReactNode;
};

function SheetContent({
  title,
  hasHeader = true,
  onClose,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { surface } = usePalette();
  const insets = useSafeAreaInsets();
  useScreenBlur(() => isDismissible && onClose());
  const entrance = useSharedValue(0);
  useEffect(() => {
    entrance.set(withTiming(1, { duration: 180 }));
  }, [entrance]);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => isDismissible}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { backgroundColor: surface, marginTop: insets.top + 24 }, panelStyle]}
      >
        {hasHeader && (
          <View className="flex-row items-center gap-2 pl-5 pr-2 pt-3">
            <Text role="heading" variant="subtitle" className="flex-1">
              {title}
            </Text>
            <IconButton icon={XIcon} label={t("common.close")} onPress={onClose} />
          </View>
        )}
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          <View
            className={`gap-3 px-5 ${hasHeader ? "pt-2" : "pt-6"}`}
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            {children}
          </View>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  const { isVisible, title, onClose, onHidden } = props;
  const notifyHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    // Android's Modal has no onDismiss.
    if (isVisible && Platform.OS === "android") return () => notifyHidden();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onHidden}
    >
      {/* Theme variables do not reach into a modal's own view hierarchy everywhere. */}
      <ThemeScope>
        <SheetContent {...props} />
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  backdrop: { backgroundColor: "rgba(12, 10, 9, 0.5)" },
  panel: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
});
