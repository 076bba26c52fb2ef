import { z } from "zod";
import { withDeadline } from "../deadline";
import { createTaskQueue, openRecord, type KeyValueStore, type RecordKind } from "../storage/records";
import { REPORT_TYPES, type Report } from "./report";

export const SEND_TIMEOUT_MS = 15_000;
const MOST_RETRIES = 3;

// Looser than the form's rules on purpose: a later release that tightens those must still open the queue.
const queuedReportSchema = z.object({
  id: z.string(),
  email: z.string(),
  type: z.enum(REPORT_TYPES),
  message: z.string(),
  placeId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  state: z.enum(["queued", "sending", "sent", "failed"]),
  failures: z.int().min(0),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;
export type ReportState = QueuedReport["state"];

export const REPORT_QUEUE: RecordKind<QueuedReport[]> = {
  key: "skyway.reports",
  format: 1,
  schema: z.array(queuedReportSchema),
  empty: [],
};

export type QueueEnvironment = Readonly<{
  storage: KeyValueStore;
  now(): number;
  newId(): string;
  hasSignal(): boolean;
  /** Gives the reply's HTTP status, and rejects if there is no reply. */
  post(report: Report, id: string, signal: AbortSignal): Promise<number>;
  onChange(reports: readonly QueuedReport[]): void;
}>;

export type ReportQueue = Readonly<{
  /** Stores the report, rejecting if it cannot, and then tries to send it. */
  submit(report: Report): Promise<{ outcome: Promise<ReportState> }>;
  /** At launch, on return to the foreground and on reconnect. Gives the state that each report tried ends in. */
  flush(): Promise<ReportState[]>;
  retry(id: string): Promise<ReportState>;
  remove(id: string): Promise<void>;
}>;

export function createReportQueue({ storage, now, newId, hasSignal, post, onChange }: QueueEnvironment): ReportQueue {
  const record = openRecord(storage, REPORT_QUEUE, onChange);
  const inTurn = createTaskQueue();
  let flushing: Promise<ReportState[]> | null = null;

  const patch = (id: string, change: Partial<QueuedReport>): Promise<unknown> =>
    record.update((reports) => reports.map((report) => (report.id === id ? { ...report, ...change } : report)));
  const remove = async (id: string): Promise<void> =>
    void (await record.update((reports) => reports.filter((report) => report.id !== id)));

  async function attempt(id: string): Promise<ReportState | null> {
    const report = (await record.read()).find((entry) => entry.id === id);
    if (!report || report.state === "failed") return null;
    if (!hasSignal()) {
      // Sends take turns, so one that is marked as sending now was cut off by the app's end.
      if (report.state === "sending") await patch(id, { state: "queued" });
      return "queued";
    }
    // A full disk must not keep a stored report from going out.
    await patch(id, { state: "sending" }).catch(() => undefined);
    const { email, type, message, placeId } = report;
    const status = await withDeadline(SEND_TIMEOUT_MS, (signal) =>
      post({ email, type, message, placeId }, id, signal),
    ).catch(() => 0);
    if (status >= 200 && status < 300) {
      // If this fails the report goes again, and the host knows it by its id.
      await remove(id).catch(() => undefined);
      return "sent";
    }
    const failures = report.failures + 1;
    const state = (status >= 400 && status < 500) || failures > MOST_RETRIES ? "failed" : "queued";
    await patch(id, { state, failures });
    return state;
  }

  const send = (id: string): Promise<ReportState | null> => inTurn(() => attempt(id)).catch(() => "queued");

  async function sendAll(): Promise<ReportState[]> {
    const reports = await record.read().catch(() => []);
    const states = await Promise.all(reports.map(({ id }) => send(id)));
    return states.flatMap((state) => state ?? []);
  }

  return {
    remove,
    // Coming to the foreground and reconnecting often coincide, and must not use up two retries.
    flush: () => (flushing ? flushing.then(() => []) : (flushing = sendAll().finally(() => (flushing = null)))),
    async submit(report) {
      const id = newId();
      const createdAt = new Date(now()).toISOString();
      await record.update((reports) => [...reports, { ...report, id, createdAt, state: "queued", failures: 0 }]);
      return { outcome: send(id).then((state) => state ?? "queued") };
    },
    async retry(id) {
      await patch(id, { state: "queued", failures: 0 });
      return (await send(id)) ?? "queued";
    },
  };
}
