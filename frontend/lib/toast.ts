import { AccessibilityInfo } from "react-native";
import { Toast } from "toastify-react-native";

const VISIBLE_MS = 5000;

export function toast(type: "success" | "error" | "info", text: string): void {
  Toast.show({ type, text1: text, visibilityTime: VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(text);
}
