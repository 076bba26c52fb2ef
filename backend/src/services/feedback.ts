import type { Report } from "@skyway/core/reports/report";
import type { ReportRepository } from "../repositories/reports";
import type { Mailer } from "./mailer";

/** "repeat": this very report was stored before. "conflict": another one has its id. */
export type Receipt = "stored" | "repeat" | "conflict";
export type FeedbackService = Readonly<{ receive(id: string, report: Report): Receipt }>;

export function createFeedbackService(reports: ReportRepository, mailer: Mailer | undefined): FeedbackService {
  return {
    receive(id, report) {
      if (reports.add(id, report, new Date())) {
        mailer?.wake();
        return "stored";
      }
      const earlier = reports.find(id);
      const fields = Object.keys(report) as (keyof Report)[];
      // Compared as bytes, as stored: half an emoji does not come back from the database as it went in.
      const isSame = fields.every((field) =>
        Buffer.from(String(earlier?.[field])).equals(Buffer.from(String(report[field]))),
      );
      return isSame ? "repeat" : "conflict";
    },
  };
}
