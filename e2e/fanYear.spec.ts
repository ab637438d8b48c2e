import { expect } from "@playwright/test";

import { createDriver, type Driver, getSamplePhotoPath, test } from "./preview";

async function travelTo({ page, open }: Driver, date: string) {
  await page.clock.setSystemTime(new Date(`${date}T10:00:00+09:00`));
  await open();
}

async function addRecord({ openTab, press }: Driver, label: string) {
  await openTab("Home");
  await press("Add");
  await press(label);
}

async function addIdols({ openTab, press, fill, choose }: Driver) {
  await openTab("Idols");
  for (const [name, color] of [
    ["Aoi", "Blue"],
    ["Hinata", "Yellow"],
    ["Momo", "Pink"],
  ]) {
    await press("Add idol");
    await fill("Name", name);
    await choose(color);
    await press("Save");
  }
}

async function winLottery(driver: Driver) {
  const { press, fill, choose, enterDate, findText } = driver;
  await addRecord(driver, "Add diary entry");
  await fill("Title", "Summer Tour");
  await press(/^Date: /);
  await enterDate("2026-07-04");
  await choose("Applied");
  await press(/^Result date: /);
  await enterDate("2026-03-20");
  await press("Save");
  await findText("Ticket: Applied").waitFor();

  await travelTo(driver, "2026-03-20");
  await press(/^Summer Tour Result on 20 Mar/);
  await press("I won");
  await enterDate("2026-03-25");
  await press("I paid");
  await press("Record expense");
  await fill("Amount", "9800");
  await press("Save");
  await expect(findText("Spent ¥9,800")).toBeVisible();
}

async function attendConcert(driver: Driver) {
  const { press, fill, choose, upload, findText } = driver;
  await travelTo(driver, "2026-07-05");
  await press(/^Summer Tour/);
  await press("Edit");
  await press("Add photos");
  await upload("Choose from library", ["aoi-stage", "aoi-penlight"].map(getSamplePhotoPath));
  await findText("Photos · 2 of 20").waitFor();
  await fill("Your day", "The whole hall turned blue.");
  await press("Save");
  await press(/^Add expense/);
  await fill("Amount", "8200");
  await choose("Travel");
  await press("Save");
  await expect(findText("Spent ¥18,000")).toBeVisible();
  await expect(findText("Your 1st live with Aoi")).toBeVisible();
  await press("Back");
}

async function openBlindPack(driver: Driver) {
  const { press, fill, find, choose, upload, openTab, findText } = driver;
  await addRecord(driver, "Add several from photos");
  await press("Add photos");
  await upload(
    "Choose from library",
    ["aoi", "hinata", "momo"].map((owner) => getSamplePhotoPath(`${owner}-trading-card`)),
  );
  await fill("Name", "Tour card");
  await choose("Momo");
  await fill("Price of each", "550");
  await find("checkbox", "Also record as expense").click();
  await press("Add 3 items");
  await openTab("Merch");
  await expect(findText("3 items · ¥1,650")).toBeVisible();
}

async function receiveLatePreorder(driver: Driver) {
  const { press, fill, choose, enterDate, findText } = driver;
  await addRecord(driver, "Add merch");
  await fill("Name", "Sun bear");
  await choose("Pre-ordered");
  await press(/^Expected date: /);
  await enterDate("2026-09-30");
  await press("Save");
  await findText("D-87").waitFor();

  await travelTo(driver, "2026-10-15");
  await press(/^Sun bear/);
  await expect(findText("Late")).toBeVisible();
  await press("It arrived");
  await expect(findText("Owned")).toBeVisible();
  await press("Back");
}

async function deleteIdol({ openTab, press, choose, findText }: Driver) {
  await openTab("Idols");
  await press(/^Momo/);
  await press("Edit");
  await press("Delete idol");
  await press("Keep records");
  await openTab("Merch");
  await choose("Unassigned");
  await expect(findText("3 items · ¥1,650")).toBeVisible();
}

async function changeCurrency({ openTab, press, choose, findText }: Driver) {
  await openTab("Settings");
  await press(/^Currency/);
  await choose("$");
  await choose("2");
  await press("Save");
  await expect(findText("$ · 2 decimals")).toBeVisible();
}

test("a fan's year, from the empty app to a new phone", async ({ driver, browser }) => {
  test.slow();
  await driver.open();
  for (const step of [
    addIdols,
    winLottery,
    attendConcert,
    openBlindPack,
    receiveLatePreorder,
    deleteIdol,
    changeCurrency,
  ]) {
    await test.step(step.name, () => step(driver));
  }
  const backup = await driver.download("Export backup");

  const newPhone = createDriver(await browser.newPage());
  await travelTo(newPhone, "2026-12-30");
  await newPhone.upload("Restore from a backup", await backup.path());
  await newPhone.press("Replace");
  await newPhone.press("Done");
  await newPhone.openTab("Expenses");
  await newPhone.press("Year in review");

  await expect(newPhone.findText("$19,650.00")).toBeVisible();
  await expect(newPhone.find("button", "Open photo 4 of 4").locator("img")).toHaveJSProperty(
    "naturalWidth",
    900,
  );
});
