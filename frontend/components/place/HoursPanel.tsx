import type { Schedule } from "@skyway/core/hours/schedule";
import { statusAt } from "@skyway/core/hours/status";
import { formatSpans, formatStatus } from "@skyway/core/hours/wording";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { type } from "@/app/styles/theme";
import { useClock } from "@/hooks/useClock";
import { district } from "@/lib/district";
import { Panel } from "../Panel";
import { STATUS_TONES } from "./StatusBadge";

type Props = Readonly<{ title: string; schedule: Schedule }>;

export function HoursPanel({ title, schedule }: Props): ReactElement {
  const now = useClock();
  const { calendar } = district;
  const status = statusAt(calendar, schedule, now);
  const today = schedule.spansOn(calendar.dayOf(now));
  return (
    <Panel title={title}>
      <Text style={[type.label, { color: STATUS_TONES[status.state].color }]}>
        {formatStatus(calendar, status, now)}
      </Text>
      {today && <Text style={type.line}>Today: {formatSpans(today)}</Text>}
    </Panel>
  );
}
