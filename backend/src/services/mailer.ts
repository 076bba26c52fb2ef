import { printable } from "@skyway/core/wording";
import nodemailer from "nodemailer";
import type { MailConfig } from "../config";
import { codeOf, type Log } from "../log";
import type { ReportRepository, StoredReport } from "../repositories/reports";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15 * 60_000;
const SMTP_TIMEOUT_MS = 20_000;
/** The server refused this one message; the others may still go. */
const REFUSED = new Set(["EMESSAGE", "EENVELOPE"]);

export type Mailer = Readonly<{ wake(): void; stop(): Promise<void> }>;

function compose({ id, type, email, placeId, receivedAt, message }: StoredReport, { from, to }: MailConfig) {
  const facts = [
    `From: ${email}`,
    `Type: ${type}`,
    `Place: ${printable(placeId ?? "none")}`,
    `Received: ${receivedAt}`,
    `Id: ${id}`,
  ];
  return {
    from,
    to,
    replyTo: { name: "", address: email },
    subject: `Skyway report: ${type}`,
    // The same on every try, so that a mailbox can drop a copy sent again after a crash.
    messageId: `<${id}@${from.split("@")[1]}>`,
    text: `${facts.join("\n")}\n\n${message}\n`,
  };
}

/** Mails each stored report to staff, trying again with growing pauses until the server takes it. */
export function createMailer(config: MailConfig, reports: ReportRepository, log: Log): Mailer {
  const timeouts = {
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  const transport = nodemailer.createTransport({ url: config.smtpUrl, ...timeouts });
  const refused = new Set<string>();
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: NodeJS.Timeout | undefined;
  let isServerDown = false;
  let running: Promise<void> | null = null;
  let isStopped = false;

  const waiting = (): StoredReport[] => reports.unmailed().filter(({ id }) => !refused.has(id));

  function retryLater(error: unknown): void {
    log(`A report could not be mailed (${codeOf(error)}); it will be tried again`);
    if (retryTimer || isStopped) return;
    retryTimer = setTimeout(() => {
      [retryTimer, isServerDown] = [undefined, false];
      refused.clear();
      wake();
    }, retryMs);
    retryMs = Math.min(LONGEST_RETRY_MS, retryMs * 2);
  }

  async function sendWaiting(): Promise<void> {
    for (let batch = waiting(); batch.length > 0; batch = waiting()) {
      for (const report of batch) {
        if (isStopped) return;
        try {
          await transport.sendMail(compose(report, config));
          reports.markMailed(report.id, new Date());
        } catch (error) {
          if (!REFUSED.has((error as { code?: string }).code ?? "")) throw error;
          refused.add(report.id);
          retryLater(error);
        }
      }
    }
    if (refused.size === 0) retryMs = FIRST_RETRY_MS;
  }

  function wake(): void {
    if (running || isServerDown || isStopped) return;
    running = sendWaiting()
      .catch((error) => {
        isServerDown = true;
        retryLater(error);
      })
      .finally(() => (running = null));
  }

  return {
    wake,
    async stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      await running;
      transport.close();
    },
  };
}
