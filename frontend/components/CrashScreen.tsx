import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { layout } from "@/app/styles/theme";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState icon="caution" title="Something went wrong" advice="Your saved places and reports are safe.">
        <Button label="Back to the map" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...layout.page, justifyContent: "center" },
});
