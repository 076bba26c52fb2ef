import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager from "toastify-react-native";
import { colors, radius, shadows, space, type } from "@/app/styles/theme";

const ABOVE_TAB_BAR = 84;
const GROUNDS = { success: colors.open, error: colors.alert, info: colors.guidance } as const;

function renderToast({ text1, type: kind }: Readonly<{ text1: string; type: keyof typeof GROUNDS }>): ReactElement {
  return (
    <View role="status" style={[styles.toast, { backgroundColor: GROUNDS[kind] }]}>
      <Text style={styles.text}>{text1}</Text>
    </View>
  );
}

const CONFIG = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost(): ReactElement {
  // As a modal, a toast would block every tap for as long as it shows.
  return (
    <ToastManager
      config={CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
      useModal={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.m,
    ...shadows.float,
  },
  text: { ...type.line, color: colors.onDark },
});
