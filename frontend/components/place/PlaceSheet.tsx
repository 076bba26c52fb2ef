import { useNavigation } from "@react-navigation/native";
import { isBuilding } from "@skyway/core/dataset/labels";
import type { Place } from "@skyway/core/dataset/schema";
import { statusAt } from "@skyway/core/hours/status";
import { describeDistance } from "@skyway/core/search/results";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { layout, space, type } from "@/app/styles/theme";
import { savePlace, unsavePlace, useSavedPlaces } from "@/hooks/storage";
import { useClock } from "@/hooks/useClock";
import { useReach } from "@/hooks/useReach";
import { editDraft } from "@/hooks/useReportStore";
import { planTripTo, selectPlace } from "@/hooks/useTripStore";
import { district } from "@/lib/district";
import { describePlace } from "@/lib/places";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { SheetBody } from "../map/SheetBody";
import { SheetHeading } from "../map/SheetHeading";
import { MessageBar } from "../MessageBar";
import { HoursPanel } from "./HoursPanel";
import { StatusBadge } from "./StatusBadge";

type Props = Readonly<{ place: Place }>;

export function PlaceSheet({ place }: Props): ReactElement {
  const navigation = useNavigation();
  const { reach, originName } = useReach();
  const isSaved = useSavedPlaces((state) => state.value.some(({ placeId }) => placeId === place.id));
  const hours = district.hoursOf(place);
  const building = district.buildingName(place.buildingId);

  function report(): void {
    editDraft({ placeId: place.id });
    navigation.navigate("Report");
  }

  const summary = (
    <>
      <SheetHeading title={place.name} detail={describePlace(place)}>
        <IconButton label="Close" icon="close" onPress={() => selectPlace(null)} />
      </SheetHeading>
      <View style={layout.wrappingRow}>
        <StatusBadge state={statusAt(district.calendar, hours, useClock()).state} />
        <Text style={type.label}>{describeDistance(reach(place))}</Text>
        <Text style={type.detail}>from {originName}</Text>
      </View>
      <View style={layout.wrappingRow}>
        <Button label="Directions" icon="directions" style={styles.mainAction} onPress={() => planTripTo(place)} />
        <Button
          label={isSaved ? "Unsave" : "Save"}
          icon={isSaved ? "saved" : "unsaved"}
          look="tinted"
          onPress={() => (isSaved ? unsavePlace(place.id) : savePlace(place))}
        />
      </View>
    </>
  );

  return (
    <SheetBody summary={summary}>
      <View style={styles.details}>
        <HoursPanel title={isBuilding(place) ? "Building hours" : "Hours"} schedule={hours} />
        <HoursPanel title={`Skyway hours in ${building}`} schedule={district.skywayHoursOf(place)} />
        {place.source === "curated" && (
          <MessageBar
            tone="note"
            text={`This ramp's skyway link is not mapped. Routes start and end in ${building}.`}
          />
        )}
        <Button label="Report a problem" icon="report" look="link" onPress={report} />
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
  details: { gap: space.s },
});
