import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, shadows, space, TOUCH_SIZE } from "@/app/styles/theme";
import { useMapStore } from "@/hooks/useMapStore";
import { Touchable } from "../Touchable";

const HANDLE_HEIGHT = 24;
/** Enough of what lies below to show that there is more. */
const GLIMPSE = 34;
const LOWEST = 120;
/** At rest a sheet leaves at least this share of the room to the map. */
const MAP_SHARE = 0.35;

type Props = Readonly<{ mapHeight: number; summary: ReactNode; glimpse?: number; children?: ReactNode }>;

/** Rests just high enough to show its summary, and pulls up to the header for the rest. */
export function MapSheet({ mapHeight, summary, glimpse = GLIMPSE, children }: Props): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const [summaryHeight, setSummaryHeight] = useState(LOWEST);
  const [isRaised, setIsRaised] = useState(false);
  // A long list of steps is mostly out of sight, and need not hold up the summary.
  const hasAppeared = useDeferredValue(true, false);
  const room = Math.max(LOWEST + 1, mapHeight - useMapStore((state) => state.headerHeight) - space.s);
  const wanted = HANDLE_HEIGHT + summaryHeight + (children ? glimpse : 0);
  const resting = Math.round(Math.min(wanted, Math.max(LOWEST, room * (1 - MAP_SHARE))));
  const snapPoints = useMemo(() => [resting, room], [resting, room]);

  useEffect(() => {
    useMapStore.setState({ sheetHeight: resting });
    return () => useMapStore.setState({ sheetHeight: 0 });
  }, [resting]);

  const renderHandle = useCallback(
    () => (
      <Touchable
        aria-label={isRaised ? "Show less" : "Show more"}
        style={styles.handle}
        onPress={() => sheet.current?.snapToIndex(isRaised ? 0 : 1)}
      >
        <View style={styles.grabBar} />
      </Touchable>
    ),
    [isRaised],
  );

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={(index) => setIsRaised(index > 0)}
      handleComponent={renderHandle}
      backgroundStyle={styles.background}
      // As one accessible element, the sheet would hide all its buttons from a screen reader.
      accessible={false}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content} testID="sheet">
        <View
          style={styles.summary}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSummaryHeight(layout.height)}
        >
          {summary}
        </View>
        {hasAppeared && children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.sheet, borderRadius: radius.l, ...shadows.sheet },
  handle: { alignSelf: "center", alignItems: "center", width: 96, marginVertical: (HANDLE_HEIGHT - TOUCH_SIZE) / 2 },
  grabBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.fieldBorder },
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
  summary: { gap: space.s, paddingBottom: space.m },
});
