import AsyncStorage from "@react-native-async-storage/async-storage";
import { createReportQueue, type QueuedReport, type ReportState } from "@skyway/core/reports/queue";
import type { Report, ReportType } from "@skyway/core/reports/report";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { toast } from "@/lib/toast";
import { host } from "./api";
import { postFeedback } from "./queries/feedbackQueries";
import { onChanceToConnect, useDeviceStore } from "./useDeviceStore";

export type ReportDraft = Readonly<{ email: string; type: ReportType; message: string; placeId: string | null }>;

const EMPTY_DRAFT: ReportDraft = { email: "", type: "wrong hours", message: "", placeId: null };

/** The draft outlives its screen, so going back loses nothing that was typed. */
export const useReportStore = create<Readonly<{ draft: ReportDraft; queued: readonly QueuedReport[] }>>(() => ({
  draft: EMPTY_DRAFT,
  queued: [],
}));

const queue = createReportQueue({
  storage: AsyncStorage,
  now: () => Date.now(),
  newId: randomUUID,
  hasSignal: () => useDeviceStore.getState().hasSignal,
  post: (report, id, signal) => (host ? postFeedback(host, report, id, signal) : Promise.reject(new Error("No host"))),
  onChange: (queued) => useReportStore.setState({ queued }),
});

function announce(state: ReportState): void {
  if (state === "sent") toast("success", "Report sent. Thank you!");
  else if (state === "failed") toast("error", "The report could not be sent. Retry it from About.");
  else toast("info", "Will send when online");
}

export function editDraft(change: Partial<ReportDraft>): void {
  useReportStore.setState(({ draft }) => ({ draft: { ...draft, ...change } }));
}

/** Says whether the report is safely stored. If not, the draft stays. */
export async function submitReport(report: Report): Promise<boolean> {
  try {
    const { outcome } = await queue.submit(report);
    useReportStore.setState({ draft: EMPTY_DRAFT });
    void outcome.then(announce);
    return true;
  } catch {
    toast("error", "The report was not saved: this phone's storage may be full");
    return false;
  }
}

export function retryReport(id: string): Promise<void> {
  return queue.retry(id).then(announce, () => announce("failed"));
}

export function deleteReport(id: string): Promise<void> {
  return queue.remove(id).catch(() => toast("error", "The report was not deleted"));
}

export function sendQueuedReports(): () => void {
  async function flush(): Promise<void> {
    const states = await queue.flush();
    const news = (["failed", "sent"] as const).find((state) => states.includes(state));
    if (news) announce(news);
  }
  void flush();
  return onChanceToConnect(flush);
}
