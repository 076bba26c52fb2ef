import { winterTime } from "../../test_utils/data";
import { expect, test } from "./support/fixtures";

test("a fresh install measures from the default building, which can be changed", async ({ app }) => {
  await app.open();
  await app.search("cedar");
  await expect(app.text("From Fir Market")).toBeVisible();
  await expect(app.results.first()).toContainText(/Cedar CourtBuilding · Level 2Open200 m · 3 min/);
  await app.button("Change where distances are measured from").click();
  await app.pick("Birch Plaza");
  await expect(app.text("From Birch Plaza")).toBeVisible();
  await expect(app.results.first()).toContainText("100 m · 1 min");
});

test("a row says when the place and the way are closed", async ({ app }) => {
  await app.open(winterTime("19:00"));
  await app.search("birch");
  await expect(app.results.first()).toContainText(/Closed300 m · 4 min · way closed now/);
});

test("a chip lists its category, with places along the route first", async ({ app, page }) => {
  await app.open();
  await app.plan("Aspen Tower", "Cedar Court");
  await app.button("Search along the way").click();
  await page.getByRole("checkbox", { name: "Coffee" }).filter({ visible: true }).click();
  await expect(page.getByTestId("search").getByRole("heading")).toHaveText(["Along the way", "Elsewhere"]);
  await expect(app.results).toHaveCount(2);
});

test("an empty query shows recent searches, each deletable, and saved places", async ({ app, page }) => {
  await app.open();
  await app.show("Cedar Court");
  await app.button("Save").click();
  await app.reopen();
  await app.search("");
  await expect(app.results).toContainText(["Cedar Court"]);
  await app.button("Delete recent search Cedar Court").click();
  await expect(page.getByTestId("recent")).toHaveCount(0);
});

test("no match leads to a report of a missing place", async ({ app, page }) => {
  await app.open();
  await app.search("<b>zzzz</b>");
  await expect(app.text("No skyway place matches")).toBeVisible();
  await app.button("Report a missing place").click();
  await expect(page.getByRole("radio", { name: "Missing place" })).toBeChecked();
});

test("a layer's pin, a label and a building each open the place sheet", async ({ app, page }) => {
  const title = app.sheet.getByRole("heading").first();
  const pin = page.getByLabel("Chão Café");
  await app.open();
  await expect(pin).toHaveCount(0);
  await page.getByRole("checkbox", { name: "Coffee" }).click();
  await pin.click();
  await expect(title).toHaveText("Chão Café");
  await app.button("Close").click();

  await app.show("Birch Plaza");
  await app.button("Close").click();
  const label = page.getByTestId("map-label").filter({ hasText: "Birch Plaza" });
  const { x, y } = await label.boundingBox();
  await page.mouse.click(x + 5, y - 22);
  await expect(title).toHaveText("Birch Plaza");
  await app.button("Close").click();
  await expect(app.sheet).toHaveCount(0);
  await label.click();
  await expect(title).toHaveText("Birch Plaza");
});

test("the place sheet gives today's hours and the skyway's, and follows the clock", async ({ app, page }) => {
  await app.open(winterTime("17:25"));
  await app.show("Birch Plaza");
  await expect(app.sheet).toContainText("Skyway hours in Birch PlazaOpen · until 6:00 PMToday: 6:00 AM – 6:00 PM");
  await page.clock.fastForward("10:00");
  await expect(app.sheet).toContainText("Building hoursClosing soon · until 6:00 PM");
  await page.clock.fastForward("30:00");
  await expect(app.sheet).toContainText("Building hoursClosed · opens Thursday at 6:00 AM");
});

test("a raised sheet comes back to rest for the next thing it shows", async ({ app }) => {
  await app.open();
  await app.plan("Aspen Tower", "Cedar Court");
  await app.raiseSheet();
  await app.button("Start").click();
  await expect(app.button("Show more")).toBeVisible();
  await expect.poll(async () => (await app.sheet.boundingBox()).y).toBeGreaterThan(700);
});

test("focus on a control below the screen's edge does not push the sheet out of place", async ({ app, page }) => {
  await app.open();
  await app.show("Cedar Court");
  await app.button("Report a problem").focus();
  const scrolled = await page.getByTestId("map-area").evaluate((area) => {
    const sheet = area.querySelector("[data-testid=sheet]");
    return [area, ...area.querySelectorAll("*")].filter((box) => box !== sheet && box.scrollTop > 0).length;
  });
  expect(scrolled).toBe(0);
});
