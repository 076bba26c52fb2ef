import { randomUUID } from "node:crypto";
import { checkReport } from "@skyway/core/reports/report";
import type { FastifyInstance } from "fastify";
import type { FeedbackService } from "../services/feedback";

const MOST_BODY_BYTES = 16 * 1024;
const IDEMPOTENCY_KEY = /^[\w-]{1,100}$/;

export function handleFeedback(server: FastifyInstance, feedback: FeedbackService, reportsPerHour: number): void {
  const options = { bodyLimit: MOST_BODY_BYTES, config: { rateLimit: { max: reportsPerHour, timeWindow: "1 hour" } } };
  server.post("/feedback", options, (request, reply) => {
    const id = String(request.headers["idempotency-key"] ?? randomUUID());
    if (!IDEMPOTENCY_KEY.test(id)) {
      return reply
        .code(400)
        .send({ error: "Idempotency-Key may have up to 100 letters, digits, hyphens and underscores" });
    }
    const { report, errors } = checkReport(request.body);
    if (!report) return reply.code(400).send({ error: Object.values(errors).join("; "), fields: errors });
    const receipt = feedback.receive(id, report);
    if (receipt === "conflict") return reply.code(409).send({ error: "Another report has this Idempotency-Key" });
    return reply.code(receipt === "stored" ? 201 : 200).send({ id });
  });
}
