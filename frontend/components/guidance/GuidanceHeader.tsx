import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/app/icons";
import { colors, layout, space, type } from "@/app/styles/theme";
import { stepBy } from "@/hooks/guidance";
import { resetTrip, useTripStore } from "@/hooks/useTripStore";
import { keepUnits } from "@/lib/typography";
import { Button } from "../Button";
import { MessageBar } from "../MessageBar";
import { iconOfStep } from "../route/StepList";

/** The step has to leave room for the map and the buttons. The sheet lists it at full size. */
const MOST_TEXT_GROWTH = 1.4;

export function GuidanceHeader(): ReactElement | null {
  const steps = useTripStore((state) => state.guidance?.route.steps);
  const index = useTripStore((state) => state.guidance?.shownStep ?? 0);
  const notice = useTripStore((state) => state.guidance?.notice?.text);
  const paddingTop = useSafeAreaInsets().top + space.l;
  const isFocused = useIsFocused();
  const [step, next] = [steps?.[index], steps?.[index + 1]];
  useEffect(() => {
    if (step) AccessibilityInfo.announceForAccessibility([notice, step.text].filter(Boolean).join(" "));
  }, [step, notice]);
  if (!step) return null;

  return (
    <View style={[styles.header, { paddingTop }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.step}>
        <Icon name={iconOfStep(step)} size={34} color={colors.onDark} />
        <View style={styles.words}>
          <Text style={styles.instruction} maxFontSizeMultiplier={MOST_TEXT_GROWTH} testID="current-step">
            {keepUnits(step.text)}
          </Text>
          {next && (
            <Text style={styles.next} maxFontSizeMultiplier={MOST_TEXT_GROWTH} numberOfLines={2} testID="next-step">
              Then: {keepUnits(next.text)}
            </Text>
          )}
        </View>
      </View>
      {notice !== undefined && <MessageBar tone="caution" text={notice} />}
      <View style={layout.row}>
        {index > 0 && <Button label="Back" look="neutral" onPress={() => stepBy(-1)} />}
        <Button
          label={next ? "Next" : "Finish"}
          look="neutral"
          style={layout.fill}
          onPress={next ? () => stepBy(1) : resetTrip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m, backgroundColor: colors.guidance },
  // Tall enough for most steps, so that Next stays under the thumb from one step to the next.
  step: { flexDirection: "row", gap: space.m, minHeight: 112 },
  words: { flex: 1, gap: 6 },
  instruction: { fontSize: 18, lineHeight: 24, fontWeight: "600", color: colors.onDark },
  next: { ...type.detail, color: colors.onDarkSoft },
});
