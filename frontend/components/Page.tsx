import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, layout, space, type } from "@/app/styles/theme";
import { IconButton } from "./IconButton";

type Props = Readonly<{ title: string; hasBack?: boolean; children: ReactNode }>;

export function Page({ title, hasBack, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[layout.page, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.header, hasBack && styles.headerWithBack]}>
        {hasBack && <IconButton label="Back" icon="back" color={colors.brand} onPress={navigation.goBack} />}
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, minHeight: 56, paddingHorizontal: space.l },
  headerWithBack: { paddingLeft: space.xs },
  title: { ...type.title, flex: 1 },
});
