// The package ships source that fails strict checks, so tsc reads this instead.
import type { ReactNode } from "react";

type ToastType = "success" | "error" | "info";

export const Toast: { show(options: { type: ToastType; text1: string; visibilityTime?: number }): void };

export default function ToastManager(props: {
  config: Record<ToastType, (toast: { text1: string; type: ToastType }) => ReactNode>;
  position: "bottom";
  bottomOffset: number;
  useModal: boolean;
}): ReactNode;
