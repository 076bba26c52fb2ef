import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, mapColors, radius } from "@/app/styles/theme";
import { useUserPoint } from "@/hooks/useUserPoint";
import { MapMarker } from "./MapCanvas";
import { MARK_DEPTHS } from "./MapMark";

const SIZE = 36;

/** Our own marker: the system's dot cannot be snapped, and on iOS raises the permission prompt. */
export function UserDot(): ReactElement | null {
  const point = useUserPoint();
  return (
    point && (
      <MapMarker point={point} width={SIZE} height={SIZE} depth={MARK_DEPTHS.dot}>
        <View style={styles.halo} testID="user-dot" aria-label="Your position">
          <View style={styles.dot} />
        </View>
      </MapMarker>
    )
  );
}

const styles = StyleSheet.create({
  halo: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: mapColors.dotHalo,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: mapColors.dot,
  },
});
