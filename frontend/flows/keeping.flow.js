import { expect, test } from "./support/fixtures";

const CREATED = "2027-01-01T00:00:00.000Z";
const record = (value) => JSON.stringify({ format: 1, value });
const savedEntry = (placeId, label) => ({ id: placeId, placeId, label, createdAt: CREATED });

async function openWith(app, page, entries) {
  await app.open();
  await page.evaluate((stored) => Object.assign(localStorage, stored), entries);
  await app.reopen();
}

test("a saved place is renamed, opened, and swiped away", async ({ app, page }) => {
  await openWith(app, page, { "skyway.savedPlaces": record([savedEntry("w-106", "Fir Market")]) });
  await app.tab("Saved");
  await app.button("Rename Fir Market").click();
  await page.getByLabel("Name", { exact: true }).fill(" ");
  await expect(app.text("Enter a name")).toBeVisible();
  await page.getByLabel("Name", { exact: true }).fill("<i>Lunch</i>");
  await app.button("Save name").click();
  const row = page.getByTestId("saved").filter({ hasText: "<i>Lunch</i>" });
  await row.click();
  await expect(app.button("Unsave")).toBeVisible();

  await app.tab("Saved");
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 20, { steps: 10 });
  await page.mouse.up();
  await page.getByTestId("swiped-delete").click();
  await expect(app.text("No saved places")).toBeVisible();
});

test("places that a newer dataset lacks stay listed, and count toward the 200", async ({ app, page }) => {
  const gone = Array.from({ length: 200 }, (_, index) => savedEntry(`n${index}`, `Shop ${index}`));
  await openWith(app, page, { "skyway.savedPlaces": record(gone) });
  await app.show("Cedar Court");
  await app.button("Save").click();
  await expect(app.text("You can save 200 places at most")).toBeVisible();
  await app.tab("Saved");
  await expect(page.getByTestId("saved").first()).toContainText("Shop 0No longer on the map");
});

test("corrupt records are set aside, and the others still open", async ({ app, page }) => {
  const corrupt = ["recentSearches", "settings", "reports", "notice", "manifest"].map((key) => [`skyway.${key}`, "{"]);
  await openWith(app, page, {
    ...Object.fromEntries(corrupt),
    "skyway.savedPlaces": record([savedEntry("w-106", "Lunch")]),
  });
  await app.search("");
  await expect(app.results).toContainText(["Lunch"]);
  expect(await app.storage()).toMatchObject({ "skyway.reports.unreadable.1": "{" });
});

test("with the storage full, routes work, a failed save is shown, and a report's text stays", async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app.open();
  await app.tab("About");
  await app.button("Report a problem").click();
  await app.report("walker@example.com", "The hours are wrong");
  await expect(app.text("The report was not saved")).toBeVisible();
  await expect(page.getByLabel("Message")).toHaveValue("The hours are wrong");
  await app.button("Back").click();
  await app.tab("Map");
  await app.plan("Fir Market", "Juniper Center");
  await page.getByRole("switch", { name: "Avoid stairs" }).click();
  await expect(app.text("4 min · 300 m")).toBeVisible();
});

test("a report carries its linked place, and the result is a toast", async ({ app, host }) => {
  await app.open();
  await app.show("Fir Market");
  await app.raiseSheet();
  await app.button("Report a problem").click();
  await app.report("walker@example.com", "The hours are wrong");
  await expect(app.text("Report sent")).toBeVisible();
  expect(host.reports()).toMatchObject([{ type: "wrong hours", placeId: "w-106" }]);
});

test("a refused report shows as failed, and can be retried or deleted", async ({ app, page, standIn }) => {
  const keys = [];
  await standIn((response, { method, headers }) => {
    if (method === "POST") keys.push(headers["idempotency-key"]);
    response.writeHead(400).end();
  });
  await app.open();
  await app.tab("About");
  await app.button("Report a problem").click();
  await app.report("walker@example.com", "The hours are wrong");
  await app.button("Retry").click();
  await expect.poll(() => keys).toEqual([keys[0] ?? "a key", keys[0]]);
  await expect(page.getByTestId("queued-report")).toContainText("Failed to send");
  await app.button("Delete report").click();
  await expect(app.text("No reports are waiting")).toBeVisible();
});
