import type { Category } from "@skyway/core/dataset/schema";
import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "@/app/styles/theme";
import { CHIP_CATEGORIES } from "@/lib/places";
import { Chip } from "./Chip";

type Props = Readonly<{ chosen: readonly Category[]; onToggle(category: Category): void }>;

export const CategoryChips = memo(function CategoryChips({ chosen, onToggle }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {CHIP_CATEGORIES.map(({ category, label }) => (
        <Chip
          key={category}
          label={label}
          icon={category}
          isOn={chosen.includes(category)}
          onPress={() => onToggle(category)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.xs },
});
