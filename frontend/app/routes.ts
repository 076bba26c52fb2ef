import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = { Map: undefined; Saved: undefined; About: undefined };

/** One search screen serves all of these: it shows a place, or hands one back. */
export type SearchPurpose = "show" | "origin" | "destination" | "measure" | "link";

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: { purpose: SearchPurpose };
  Report: undefined;
  Rename: { id: string; label: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can merge with its own.
    interface RootParamList extends StackRoutes {}
  }
}
