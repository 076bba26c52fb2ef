import { writeFileSync } from "node:fs";
import { createServer } from "node:https";
import { test as base, expect } from "@playwright/test";
import { readConfig } from "@skyway/backend/config";
import { startHost } from "@skyway/backend/host";
import { openReportRepository } from "@skyway/backend/repositories/reports";
import { HAS_SHARED_DATA } from "../../../test_utils/data";
import { freePort, makeCertificate, scratchFolder } from "../../../test_utils/host";
import { driveApp } from "./app";
import { QUIET_FLAGS } from "./chromium";
import { HOST_NAME, serveApp } from "./export-apps";

export { expect };

export const test = base.extend({
  district: ["sample", { option: true }],
  hostPort: [async ({}, provide) => provide(await freePort()), { scope: "worker" }],
  certificate: [({}, provide) => provide(makeCertificate()), { scope: "worker" }],
  // The browser can reach loopback alone: the host's name leads there, and every other name nowhere.
  launchOptions: [
    ({ launchOptions, hostPort }, provide) => {
      const rules = `MAP ${HOST_NAME} 127.0.0.1:${hostPort}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`;
      return provide({ ...launchOptions, args: [...QUIET_FLAGS, `--host-resolver-rules=${rules}`] });
    },
    { scope: "worker" },
  ],

  async app({ page, district }, provide) {
    test.skip(district === "minneapolis" && !HAS_SHARED_DATA, "skipped: needs ../shared/data");
    const server = await serveApp(district);
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await provide(driveApp(page, server.url));
    await server.close();
    expect(errors, "uncaught errors and unhandled rejections").toEqual([]);
  },

  /** Every request that the page makes. */
  async requests({ page }, provide) {
    const requests = [];
    page.on("request", (request) => requests.push(request));
    await provide(requests);
  },

  /** The real host, over HTTPS. */
  async host({ hostPort, certificate }, provide) {
    const config = readConfig({
      SKYWAY_PORT: String(hostPort),
      SKYWAY_DATA_DIR: scratchFolder(),
      SKYWAY_TLS_CERT: certificate.certFile,
      SKYWAY_TLS_KEY: certificate.keyFile,
    });
    const host = await startHost(config, () => {});
    const reports = openReportRepository(config.databaseFile);
    const publish = (bad) =>
      writeFileSync(
        config.manifestFile,
        JSON.stringify({ latest: "99.0.0", bad, updateUrl: `https://${HOST_NAME}/update` }),
      );
    await provide({ publish, reports: reports.list });
    reports.close();
    await host.close();
  },

  /** Puts a misbehaving server in the host's place. */
  async standIn({ hostPort, certificate }, provide) {
    const server = createServer(certificate);
    await provide((answer) => {
      server.on("request", (request, response) => {
        response.setHeader("Access-Control-Allow-Origin", "*").setHeader("Access-Control-Allow-Headers", "*");
        return request.method === "OPTIONS" ? response.end() : answer(response, request);
      });
      return new Promise((resolve) => server.listen(hostPort, "127.0.0.1", resolve));
    });
    await new Promise((resolve) => server.close(resolve).closeAllConnections());
  },
});
