import { createReportQueue, SEND_TIMEOUT_MS } from "@skyway/core/reports/queue";
import { createMemoryStore } from "../../test_utils/storage";

const REPORT = { email: "walker@example.com", type: "other", message: "The door was locked", placeId: "n1" };
const hang = () => new Promise(() => {});

function createPhone(answer) {
  const phone = { storage: createMemoryStore(), hasSignal: true, answer, posts: [], states: [] };
  phone.launch = () =>
    (phone.queue = createReportQueue({
      storage: phone.storage,
      now: () => 0,
      newId: () => "report-1",
      hasSignal: () => phone.hasSignal,
      post(body, id) {
        phone.posts.push({ body, id, stored: phone.storage.values.get("skyway.reports") });
        return phone.answer();
      },
      onChange: (reports) => (phone.states = reports.map(({ state }) => state)),
    }));
  phone.launch();
  phone.submit = async () => (await phone.queue.submit(REPORT)).outcome;
  return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a report is stored before it is sent, with exactly the spec's body", async () => {
  const phone = createPhone(async () => 201);
  expect(await phone.submit()).toBe("sent");
  expect(phone.posts).toEqual([{ body: REPORT, id: "report-1", stored: expect.stringContaining(REPORT.message) }]);
  expect(phone.storage.values.get("skyway.reports")).not.toContain(REPORT.email);
});

test("one that cannot be stored is refused, and not sent", async () => {
  const phone = createPhone(async () => 201);
  phone.storage.isFull = true;
  await expect(phone.submit()).rejects.toThrow();
  expect(phone.posts).toEqual([]);
});

test("offline it waits, uses up no retry, and can be deleted", async () => {
  const phone = createPhone(async () => 201);
  phone.hasSignal = false;
  await phone.submit();
  for (let launch = 0; launch < 5; launch++) expect(await phone.launch().flush()).toEqual(["queued"]);
  await phone.queue.remove("report-1");
  phone.hasSignal = true;
  await phone.queue.flush();
  expect([phone.posts, phone.states]).toEqual([[], []]);
});

test.each([
  ["answers 503", async () => 503],
  ["cannot be reached", () => Promise.reject(new Error("refused"))],
])("when the host %s it is retried 3 times, then fails until Retry", async (_, answer) => {
  const phone = createPhone(answer);
  const states = [await phone.submit()];
  for (let reconnect = 0; reconnect < 5; reconnect++) {
    states.push(...(await Promise.all([phone.queue.flush(), phone.queue.flush()])).flat());
  }
  expect([states, phone.posts.length]).toEqual([["queued", "queued", "queued", "failed"], 4]);
  phone.answer = async () => 200;
  expect(await phone.queue.retry("report-1")).toBe("sent");
});

test("a 4xx fails at once", async () => {
  expect(await createPhone(async () => 400).submit()).toBe("failed");
});

test("a hung host times out", async () => {
  const phone = createPhone(hang);
  const outcome = phone.submit();
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS - 1);
  expect(phone.states).toEqual(["sending"]);
  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe("queued");
});

test("one caught mid-send by a kill is queued again, and goes under the same id", async () => {
  const phone = createPhone(hang);
  void phone.submit();
  await jest.advanceTimersByTimeAsync(1);
  Object.assign(phone, { hasSignal: false, answer: async () => 200 });
  await phone.launch().flush();
  expect(phone.states).toEqual(["queued"]);
  phone.hasSignal = true;
  expect(await phone.queue.flush()).toEqual(["sent"]);
  expect(phone.posts.map(({ id }) => id)).toEqual(["report-1", "report-1"]);
});
