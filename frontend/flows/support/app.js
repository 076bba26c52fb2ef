import { expect } from "@playwright/test";
import { winterTime } from "../../../test_utils/data";

/** The app, as a walker handles it. */
export function driveApp(page, url) {
  const button = (name) =>
    page
      .getByRole("button", { name, exact: typeof name === "string" })
      .filter({ visible: true })
      .last();
  const text = (words) => page.getByText(words).filter({ visible: true });
  const results = page.getByTestId("result").filter({ visible: true });

  const app = {
    url,
    button,
    text,
    results,
    sheet: page.getByTestId("sheet"),
    steps: page.getByRole("list", { name: "Steps" }).getByRole("listitem"),
    banner: page.getByTestId("update-banner"),
    dot: page.getByTestId("user-dot"),
    tab: (name) => page.getByRole("tab", { name }).click(),
    storage: () => page.evaluate(() => ({ ...localStorage })),

    /** The clock starts at `at` and runs on. */
    async open(at = winterTime("12:00")) {
      await page.clock.install({ time: at });
      await page.goto(url);
      await app.waitForMap();
    },
    waitForMap: () => expect(page.getByTestId("map-label").first()).toBeVisible(),
    async reopen() {
      await page.reload();
      await app.waitForMap();
    },
    type: (query) => page.getByRole("searchbox").filter({ visible: true }).fill(query),
    async search(query) {
      await button("Search the skyway").click();
      await app.type(query);
    },
    async pick(name) {
      await app.type(name);
      await results
        .filter({ has: page.getByText(name, { exact: true }) })
        .first()
        .click();
    },
    async show(name) {
      await button("Search the skyway").click();
      await app.pick(name);
      await expect(button("Directions")).toBeInViewport();
    },
    async plan(from, to) {
      await app.show(to);
      await button("Directions").click();
      await button(/^From: /).click();
      await app.pick(from);
      await expect(button(`From: ${from}`)).toBeVisible();
      await expect(button("Close route")).toBeInViewport();
    },
    /** Gives the browser a position, with location allowed. */
    async standAt({ lat, lon }, accuracy = 5) {
      await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
      await page.context().grantPermissions(["geolocation"]);
    },
    setVisible: (isVisible) =>
      page.evaluate(
        (state) => {
          Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
          document.dispatchEvent(new Event("visibilitychange"));
        },
        isVisible ? "visible" : "hidden",
      ),
    async raiseSheet() {
      await button("Show more").click();
      await expect(button("Show less")).toBeVisible();
    },
    async report(email, message) {
      await page.getByLabel("Email").fill(email);
      await page.getByLabel("Message").fill(message);
      await button("Submit").click();
    },
  };
  return app;
}
