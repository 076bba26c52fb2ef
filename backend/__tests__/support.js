import { readConfig } from "@skyway/backend/config";
import { startHost } from "@skyway/backend/host";
import { openReportRepository } from "@skyway/backend/repositories/reports";
import { scratchFolder } from "../../test_utils/host";

export const REPORT = { email: "walker@example.com", type: "wrong hours", message: "It closes at five", placeId: "n1" };

export function postReport(url, body, headers = {}) {
  return fetch(`${url}/feedback`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: typeof body === "string" ? body : JSON.stringify(body),
  });
}

export function storedReports(settings) {
  const repository = openReportRepository(readConfig(settings).databaseFile);
  const reports = repository.list();
  repository.close();
  return reports;
}

export async function waitFor(condition) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 20));
}

const running = [];
afterEach(() => Promise.all(running.splice(0).map((host) => host.close())));

/** The real host on loopback, until the end of the test. */
export async function runHost(more = {}) {
  const settings = { SKYWAY_PORT: "0", SKYWAY_DATA_DIR: scratchFolder(), ...more };
  const logged = [];
  const host = await startHost(readConfig(settings), (line) => logged.push(line));
  running.push(host);
  const post = (body, headers) => postReport(host.url, body, headers);
  return { ...host, settings, logged, post, reports: () => storedReports(settings) };
}
