import type { QueuedReport, ReportState } from "@skyway/core/reports/queue";
import { capitalize } from "@skyway/core/wording";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colors, layout, space, type } from "@/app/styles/theme";
import { deleteReport, retryReport } from "@/hooks/useReportStore";
import { Button } from "../Button";
import { IconButton } from "../IconButton";

const STATE_LABELS: Record<ReportState, string> = {
  queued: "Will send when online",
  sending: "Sending…",
  sent: "Sent",
  failed: "Failed to send",
};

export function QueuedReportRow({ id, type: kind, message, state }: QueuedReport): ReactElement {
  return (
    <View style={styles.row} testID="queued-report">
      <View style={layout.fill}>
        <Text style={type.line} numberOfLines={2}>
          {capitalize(kind)}: {message}
        </Text>
        <Text style={[type.label, { color: state === "failed" ? colors.alert : colors.caution }]}>
          {STATE_LABELS[state]}
        </Text>
      </View>
      {state === "failed" && <Button label="Retry" look="tinted" onPress={() => retryReport(id)} />}
      <IconButton label="Delete report" icon="delete" disabled={state === "sending"} onPress={() => deleteReport(id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: space.s, borderBottomWidth: 1, borderBottomColor: colors.rule },
});
