import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { freePort } from "../../test_utils/host";
import { REPORT, runHost, waitFor } from "./support";

let server, port, inbox, refusals;

function startSmtp() {
  server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      done(password === "p@ss" ? null : new Error("Who?"), { user: username }),
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream);
      if (refusals-- > 0) return done(Object.assign(new Error("Try later"), { responseCode: 451 }));
      inbox.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      return done();
    },
  });
  return new Promise((resolve) => server.listen(port, "127.0.0.1", resolve));
}

const runMailingHost = (more) =>
  runHost({
    SKYWAY_SMTP_URL: `smtp://host:p%40ss@127.0.0.1:${port}`,
    SKYWAY_MAIL_FROM: "host@team.example",
    SKYWAY_MAIL_TO: "staff@team.example",
    ...more,
  });
const allMailed = (host) => waitFor(() => host.reports().every(({ mailedAt }) => mailedAt));

beforeEach(async () => ([port, inbox, refusals] = [await freePort(), [], 0]));
afterEach(() => new Promise((resolve) => server.close(resolve)));

test("a report reaches staff with Reply-To the reporter, and its text stays text", async () => {
  await startSmtp();
  const host = await runMailingHost();
  const message = "Bcc: other@example.com\n.\n<b>Chão</b> is shut";
  await host.post({ ...REPORT, message, placeId: "n1\r\nBcc: other@example.com" });
  await allMailed(host);
  expect(inbox).toMatchObject([
    {
      recipients: ["staff@team.example"],
      replyTo: { text: REPORT.email },
      subject: "Skyway report: wrong hours",
      text: expect.stringContaining(message),
      html: false,
    },
  ]);
  expect(inbox[0].headers.has("bcc")).toBe(false);
});

test("one that the server puts off goes later, and holds up no other", async () => {
  await startSmtp();
  refusals = 1;
  const host = await runMailingHost();
  for (const id of ["first", "second"]) await host.post(REPORT, { "Idempotency-Key": id });
  await allMailed(host);
  expect(inbox.map(({ messageId }) => messageId).sort()).toEqual(["<first@team.example>", "<second@team.example>"]);
  expect(host.logged).toContain("A report could not be mailed (EMESSAGE 451); it will be tried again");
});

test.each([
  ["in the same run", false],
  ["after a restart", true],
])("one accepted while the server is down is mailed %s", async (_, restarts) => {
  let host = await runMailingHost();
  expect((await host.post(REPORT)).status).toBe(201);
  await waitFor(() => host.logged.some((line) => line.includes("could not be mailed")));
  if (restarts) await host.close();
  await startSmtp();
  if (restarts) host = await runMailingHost({ SKYWAY_DATA_DIR: host.settings.SKYWAY_DATA_DIR });
  await allMailed(host);
  expect(inbox).toHaveLength(1);
});
