import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { layout, type } from "@/app/styles/theme";

type Props = Readonly<{ title: string; detail?: string; children: ReactNode }>;

/** A sheet's title, with its buttons beside it. */
export function SheetHeading({ title, detail, children }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text role="heading" style={type.title}>
          {title}
        </Text>
        {detail !== undefined && <Text style={type.detail}>{detail}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.row, alignItems: "flex-start", gap: 2 },
  words: { flex: 1, gap: 2, alignSelf: "center" },
});
