import type { Report } from "@skyway/core/reports/report";
import { MutationObserver } from "@tanstack/react-query";
import type { Wretch } from "wretch";
import { queryClient } from "../api";

async function sendReport(host: Wretch, report: Report, id: string, signal: AbortSignal): Promise<number> {
  try {
    // A Wi-Fi sign-in page at the end of a redirect would answer 200 for a report that never arrived.
    const request = host.options({ signal, redirect: "error" }).headers({ "Idempotency-Key": id });
    return (await request.post(report, "/feedback").res()).status;
  } catch (error) {
    const { status } = error as { status?: number };
    if (status === undefined) throw error;
    return status;
  }
}

/** Gives the reply's status, and rejects if there is no reply. */
export function postFeedback(host: Wretch, report: Report, id: string, signal: AbortSignal): Promise<number> {
  return new MutationObserver(queryClient, { mutationFn: () => sendReport(host, report, id, signal) }).mutate();
}
