import { checkReport, LONGEST_MESSAGE, REPORT_TYPES, SHORTEST_MESSAGE } from "@skyway/core/reports/report";
import { capitalize } from "@skyway/core/wording";
import { useRef, useState, type ReactElement } from "react";
import { AccessibilityInfo, Keyboard, Text, View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Field } from "@/components/Field";
import { FormPage } from "@/components/FormPage";
import { IconButton } from "@/components/IconButton";
import { editDraft, submitReport, useReportStore } from "@/hooks/useReportStore";
import { district } from "@/lib/district";
import type { ScreenProps } from "./routes";
import { layout, type } from "./styles/theme";

export function ReportScreen({ navigation }: ScreenProps<"Report">): ReactElement {
  const draft = useReportStore((state) => state.draft);
  const [hasTried, setHasTried] = useState(false);
  const isSubmitting = useRef(false);
  const { report, errors } = checkReport(draft);
  const shown = hasTried ? errors : {};
  const place = district.places.get(draft.placeId ?? "");

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setHasTried(!report);
    if (!report) return AccessibilityInfo.announceForAccessibility(Object.values(errors).join(". "));
    // A double tap must not make two reports.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    if (await submitReport(report)) navigation.goBack();
    else isSubmitting.current = false;
  }

  return (
    <FormPage title="Report a problem">
      <Field
        label="Email"
        hint="Only so that we can reply"
        error={shown.email}
        value={draft.email}
        onChangeText={(email) => editDraft({ email })}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View role="radiogroup" aria-label="Type">
        <Text style={type.label}>Type</Text>
        <View style={[layout.wrappingRow, { rowGap: 0 }]}>
          {REPORT_TYPES.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={capitalize(kind)}
              isOn={draft.type === kind}
              onPress={() => editDraft({ type: kind })}
            />
          ))}
        </View>
      </View>
      <Field
        label="Message"
        hint={`${SHORTEST_MESSAGE} to ${LONGEST_MESSAGE} characters`}
        error={shown.message}
        value={draft.message}
        onChangeText={(message) => editDraft({ message })}
        multiline
      />
      <View>
        <Text style={type.label}>Place (optional)</Text>
        {place ? (
          <View style={layout.row}>
            <Text style={[type.body, layout.fill]}>{place.name}</Text>
            <IconButton label="Remove linked place" icon="close" onPress={() => editDraft({ placeId: null })} />
          </View>
        ) : (
          <Button
            label="Link a place"
            icon="search"
            look="link"
            onPress={() => navigation.push("Search", { purpose: "link" })}
          />
        )}
      </View>
      <Button label="Submit" onPress={submit} />
    </FormPage>
  );
}
