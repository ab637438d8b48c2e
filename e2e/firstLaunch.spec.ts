import { expect } from "@playwright/test";

import { getSamplePhotoPath, test } from "./preview";

test("an idol, an anniversary and merch with its expense are still there after a reload", async ({
  driver,
  page,
}) => {
  const { open, press, fill, find, findText, openTab, upload, enterDate } = driver;
  await open();

  await press("Add your first idol");
  await fill("Name", "Aoi");
  await press("Add photo");
  await upload("Choose from library", getSamplePhotoPath("aoi-portrait"));
  await find("button", "Change photo").waitFor();
  await press("Save");

  await openTab("Home");
  await press(/^No anniversaries yet/);
  await press(/^Date: /);
  await enterDate("2000-03-12");
  await press("Save");

  await press(/^No merch yet/);
  await fill("Name", "Tour acrylic stand");
  await fill("Price", "3,000");
  await find("checkbox", "Also record as expense").click();
  await press("Save");
  await findText("Recent merch").waitFor();

  await page.reload();

  for (const text of ["Aoi", "Aoi's birthday", "D-2", "Tour acrylic stand"])
    await expect(findText(text)).toBeVisible();
  await expect(page.locator("img").first()).toHaveJSProperty("naturalWidth", 1200);
  await openTab("Expenses");
  await expect(find("checkbox", "Merch · 1 entry · ¥3,000 · 100.0%")).toBeVisible();
});

test("a new expense takes typed digits without a tap on the amount", async ({ driver, page }) => {
  await driver.open("?sample=typical");
  await driver.press("Add");
  await driver.press("Add expense");
  await expect(driver.find("textbox", "Amount")).toBeFocused();

  await page.keyboard.type("1234");
  await driver.press("Save");

  await expect(driver.findText("¥31,474")).toBeVisible();
});

test("a refused save scrolls the invalid field into view", async ({ driver }) => {
  await driver.open();
  await driver.press(/^No merch yet/);
  await driver.fill("Notes", "From the tour");

  await driver.press("Save");

  await expect(driver.findText("This can't be empty.")).toBeInViewport();
});
