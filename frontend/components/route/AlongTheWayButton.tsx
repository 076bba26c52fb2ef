import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { colors } from "@/app/styles/theme";
import { IconButton } from "../IconButton";

export function AlongTheWayButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      label="Search along the way"
      icon="search"
      color={colors.brand}
      onPress={() => navigation.navigate("Search", { purpose: "show" })}
    />
  );
}
