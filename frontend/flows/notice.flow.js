import { version } from "../package.json";
import { expect, test } from "./support/fixtures";

test("a dismissed notice stays away", async ({ app, host }) => {
  host.publish([version]);
  await app.open();
  await app.button("Dismiss").click();
  await expect
    .poll(async () => (await app.storage())["skyway.notice"])
    .toContain(`"lastDismissedVersion":"${version}"`);
  await app.reopen();
  await expect(app.banner).toHaveCount(0);
});

test("a waiting notice stays silent offline, and shows when signal is back", async ({ app, host, page, context }) => {
  host.publish([version]);
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false, configurable: true }));
  await app.open();
  await app.tab("Map");
  await expect(app.banner).toHaveCount(0);
  expect(await app.storage()).not.toHaveProperty(["skyway.manifestCheckedAt"]);
  await context.setOffline(true);
  await page.evaluate(() => delete navigator.onLine);
  await context.setOffline(false);
  await expect(app.banner).toBeVisible();
});

const FAULTS = {
  hangs: (response) => response.write("{"),
  refuses: (response) => response.writeHead(503).end(),
  "answers with HTML": (response) => response.end("<html>Sign in</html>"),
};
for (const [fault, answer] of Object.entries(FAULTS)) {
  test(`nothing shows when the host ${fault}`, async ({ app, standIn, page }) => {
    let asked = 0;
    await standIn((response) => {
      asked++;
      answer(response);
    });
    await app.open();
    await expect.poll(() => asked).toBe(1);
    await page.clock.fastForward(6000);
    await expect(page.getByRole("status").or(app.banner)).toHaveCount(0);
    await app.plan("Aspen Tower", "Cedar Court");
    await expect(app.text("3 min · 200 m")).toBeVisible();
  });
}
