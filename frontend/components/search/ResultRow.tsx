import type { Place } from "@skyway/core/dataset/schema";
import { statusAt } from "@skyway/core/hours/status";
import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { layout, type } from "@/app/styles/theme";
import { useClock } from "@/hooks/useClock";
import { district } from "@/lib/district";
import { describePlace, iconOf } from "@/lib/places";
import { ListCard } from "../ListCard";
import { StatusBadge } from "../place/StatusBadge";

type Props = Readonly<{ place: Place; title: string; walk: string; onPick(place: Place): void }>;

export const ResultRow = memo(function ResultRow({ place, title, walk, onPick }: Props): ReactElement {
  const state = useClock((now) => statusAt(district.calendar, district.hoursOf(place), now).state);
  return (
    <ListCard
      icon={iconOf(place)}
      title={title}
      detail={describePlace(place)}
      testID="result"
      onPress={() => onPick(place)}
    >
      <View style={layout.wrappingRow}>
        <StatusBadge state={state} />
        <Text style={type.line}>{walk}</Text>
      </View>
    </ListCard>
  );
});
