import { readConfig } from "@skyway/backend/config";
import { REPORT, runHost } from "./support";

test("a report is stored once, however often it is sent", async () => {
  const host = await runHost();
  const key = { "Idempotency-Key": "a-1" };
  const replies = [
    await host.post(REPORT, key),
    await host.post(REPORT, key),
    await host.post({ ...REPORT, type: "other" }, key),
  ];
  expect(replies.map(({ status }) => status)).toEqual([201, 200, 409]);
  expect(host.reports()).toMatchObject([{ ...REPORT, id: "a-1" }]);
});

test.each([
  [{ email: " " }, 400, "Email required"],
  [{ email: undefined }, 400, "Email required"],
  [{ email: "walker@example" }, 400, "Enter an email address"],
  [{ email: "walker@example.com\r\nBcc: other@example.com" }, 400, "Enter an email address"],
  [{ type: "praise" }, 400, "Choose a type"],
  [{ message: "too short" }, 400, "at least 10"],
  [{ message: "x".repeat(2001) }, 400, "2000 characters at most"],
  [{ message: "x".repeat(17_000) }, 413, "too large"],
  ["{", 400, "not valid JSON"],
  ["[]", 400, "expected object"],
])("bad report %# is refused with its cause", async (change, status, cause) => {
  const host = await runHost();
  const reply = await host.post(typeof change === "string" ? change : { ...REPORT, ...change });
  expect([reply.status, (await reply.json()).error]).toEqual([status, expect.stringContaining(cause)]);
  expect(host.reports()).toEqual([]);
});

test.each(["🥐".repeat(2000), "'); DROP TABLE reports; --"])(
  "odd message %# is stored as it was typed",
  async (message) => {
    const host = await runHost();
    await host.post({ ...REPORT, message });
    expect(host.reports()).toMatchObject([{ message }]);
  },
);

test("one address may send 300 reports an hour", async () => {
  const host = await runHost();
  const statuses = [];
  for (let count = 0; count < 301; count++) statuses.push((await host.post(REPORT)).status);
  expect([statuses.lastIndexOf(201), statuses.at(-1)]).toEqual([299, 429]);
});

test.each([
  [undefined, 429],
  ["127.0.0.1", 201],
])("with SKYWAY_TRUST_PROXY=%s, a second forwarded address gets %i", async (proxy, status) => {
  const host = await runHost({ SKYWAY_REPORTS_PER_HOUR: "1", SKYWAY_TRUST_PROXY: proxy });
  await host.post(REPORT, { "X-Forwarded-For": "192.0.2.1" });
  expect((await host.post(REPORT, { "X-Forwarded-For": "192.0.2.2" })).status).toBe(status);
  expect(host.logged.join()).not.toMatch(/192\.0|walker@/);
});

test("no web address reads reports", async () => {
  const host = await runHost();
  await host.post(REPORT, { "Idempotency-Key": "a-1" });
  const replies = await Promise.all(
    ["feedback", "feedback/a-1", "reports.sqlite"].map((path) => fetch(`${host.url}/${path}`)),
  );
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test("half a set of settings is refused by name", () => {
  expect(() => readConfig({ SKYWAY_SMTP_URL: "smtp://127.0.0.1" })).toThrow(
    "SKYWAY_MAIL_FROM: is needed with SKYWAY_SMTP_URL",
  );
});
