import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Icon } from "@/app/icons";
import { colors, mapColors, radius } from "@/app/styles/theme";
import { selectPlace } from "@/hooks/useTripStore";
import { LABEL_FONT_SIZE, LABEL_LINE_HEIGHT } from "@/lib/map/label-text";
import type { Mark } from "@/lib/map/marks";
import { MapMarker } from "./MapCanvas";

/** The dot lies under every name. */
export const MARK_DEPTHS = { start: 1, dot: 2, street: 3, tenant: 3, building: 3, pin: 4, "main-pin": 5 } as const;

type Props = Readonly<{ mark: Mark }>;

function Face({ mark }: Props): ReactElement {
  if (mark.kind === "start") return <View style={[styles.disc, styles.start]} />;
  if ("icon" in mark) {
    return (
      <View
        style={[styles.disc, mark.kind === "main-pin" && styles.mainPin]}
        testID={`pin-${mark.place?.id}`}
        aria-label={mark.place?.name}
      >
        <Icon name={mark.icon} size={mark.width - 12} color={colors.onDark} />
      </View>
    );
  }
  const slant = mark.kind === "street" && { width: mark.textWidth, transform: [{ rotate: `${mark.degrees}deg` }] };
  // Map labels keep their size: the layout has made room for exactly this much.
  return (
    <View style={[styles.centred, !slant && styles.backing]} testID="map-label">
      <Text style={[styles.text, styles[mark.kind], slant]} allowFontScaling={false}>
        {mark.text}
      </Text>
    </View>
  );
}

export const MapMark = memo(
  function MapMark({ mark }: Props): ReactElement {
    const { point, width, height, kind, place } = mark;
    return (
      <MapMarker
        point={point}
        width={width}
        height={height}
        depth={MARK_DEPTHS[kind]}
        onPress={place && (() => selectPlace(place))}
      >
        <Face mark={mark} />
      </MapMarker>
    );
  },
  // A mark's key settles how it looks, so only a move needs it drawn again.
  ({ mark: before }, { mark: after }) => before.point.x === after.point.x && before.point.y === after.point.y,
);

const centred = { flex: 1, alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  centred,
  disc: {
    ...centred,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: mapColors.pin,
  },
  mainPin: { backgroundColor: colors.brand },
  start: { borderWidth: 4, borderColor: mapColors.route, backgroundColor: colors.card },
  backing: { borderRadius: 4, backgroundColor: mapColors.labelBacking },
  text: { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_LINE_HEIGHT, textAlign: "center", color: mapColors.label },
  building: { fontWeight: "600" },
  tenant: { fontWeight: "400" },
  street: { color: mapColors.streetName },
});
