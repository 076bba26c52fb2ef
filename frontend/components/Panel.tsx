import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colors, layout, radius, space, type } from "@/app/styles/theme";

type Props = Readonly<{ title: string; titleColor?: string; isRaised?: boolean; children: ReactNode }>;

export function Panel({ title, titleColor = colors.text, isRaised, children }: Props): ReactElement {
  return (
    <View style={[styles.panel, isRaised && layout.card]}>
      <Text role="heading" style={[type.heading, { color: titleColor }]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, padding: space.m, borderRadius: radius.s, backgroundColor: colors.panel },
});
