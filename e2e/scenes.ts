import { readFileSync } from "node:fs";

import type { ParseKeys } from "i18next";

import { type Driver, getSamplePhotoPath } from "./preview";

/** Brings the freshly opened preview to one screen or state. */
export type Scene = (driver: Driver) => Promise<unknown>;

const scrollDown = async ({ page }: Driver, distance = 5000) => {
  await page.mouse.move(160, 420);
  await page.waitForTimeout(300);
  await page.mouse.wheel(0, distance);
};

const sequence =
  (...scenes: Scene[]): Scene =>
  async (driver) => {
    for (const scene of scenes) await scene(driver);
  };

const press =
  (key: ParseKeys): Scene =>
  (driver) =>
    driver.press(driver.t(key));
const pressMatching =
  (pattern: RegExp): Scene =>
  (driver) =>
    driver.press(pattern);
const pressStarting =
  (key: ParseKeys): Scene =>
  (driver) =>
    driver.press(new RegExp(`^${driver.t(key)}`));
const choose =
  (key: ParseKeys): Scene =>
  (driver) =>
    driver.choose(driver.t(key));
const fill =
  (key: ParseKeys, text: string): Scene =>
  (driver) =>
    driver.fill(driver.t(key), text);
const openTab =
  (key: ParseKeys): Scene =>
  (driver) =>
    driver.openTab(driver.t(key));
const pickPhotos =
  (...names: string[]): Scene =>
  (driver) =>
    driver.upload(driver.t("photo.fromLibrary"), names.map(getSamplePhotoPath));

const idols = openTab("tabs.Idols");
const merch = openTab("tabs.Merch");
const expenses = openTab("tabs.Expenses");
const settings = openTab("tabs.Settings");
const diary = press("records.plural.diaryEntry");
const idolDetail = sequence(idols, pressMatching(/^(Hinata|ひなた)/));
const merchDetail = sequence(merch, pressMatching(/^(Sun bear|おひさまベア)/));
const diaryEntry = sequence(diary, pressMatching(/Blue Hour/));
const expenseForm = sequence(expenses, press("records.add.expense"));
const yearReview = sequence(expenses, press("review.open"), press("common.previous.year"));
const anniversaryList: Scene = ({ press, t }) =>
  press(`${t("common.seeAll")}: ${t("common.comingUp")}`);

const restoreSummary: Scene = async (driver) => {
  const { t } = driver;
  await settings(driver);
  const buffer = readFileSync(await (await driver.download(t("backup.export"))).path());
  await driver.press(t("common.done"));
  await driver.upload(t("backup.restore"), {
    name: "backup.zip",
    mimeType: "application/zip",
    buffer,
  });
  await driver.find("button", t("backup.replace")).waitFor();
};

const interruptedEntry: Scene = async (driver) => {
  await pressStarting("records.emptyTitle.diaryEntry")(driver);
  await fill("common.title", "Spring Tour")(driver);
  await driver.page.waitForTimeout(1000);
  await driver.open();
};

const openScenario =
  (scenario: string, buttonKey: ParseKeys): Scene =>
  async ({ page, find, t }) => {
    await page.goto(`/?scenario=${scenario}`);
    await find("button", t(buttonKey)).waitFor();
  };

/** The scenes that need sample data. */
export const SAMPLE_SCENES: Record<string, Scene> = {
  home: sequence(),
  "home-middle": (driver) => scrollDown(driver, 640),
  "home-end": scrollDown,
  "home-add": press("common.add"),
  idols,
  "idol-detail": idolDetail,
  "idol-detail-expenses": sequence(idolDetail, choose("records.plural.expense"), scrollDown),
  "idol-detail-no-photo": sequence(idols, pressMatching(/^(Ren|蓮)/)),
  "idol-form": sequence(idols, pressMatching(/^(Aoi|あおい)/), press("common.edit")),
  "idol-delete": sequence(idolDetail, press("common.edit"), press("idol.delete")),
  anniversaries: anniversaryList,
  "anniversary-form": pressMatching(/^(Aoi's birthday|あおいの誕生日)/),
  merch,
  "merch-sort": sequence(merch, press("merch.sort")),
  "merch-no-matches": sequence(merch, press("common.search"), fill("merch.search", "zzz")),
  "merch-detail": merchDetail,
  "merch-detail-no-photo": sequence(
    merch,
    scrollDown,
    pressMatching(/^(Play pamphlet|公演パンフ)/),
  ),
  "merch-form": sequence(merch, press("records.add.merch"), fill("common.name", "Blue")),
  "merch-form-end": sequence(merchDetail, press("common.edit"), scrollDown),
  "merch-bulk": sequence(
    press("common.add"),
    press("records.add.bulkMerch"),
    press("photo.addMany"),
    pickPhotos("aoi-trading-card", "momo-trading-card", "hinata-trading-card"),
  ),
  "photo-viewer": sequence(merchDetail, ({ press, t }) =>
    press(t("photo.open", { index: 1, total: 1 })),
  ),
  expenses,
  "expenses-end": sequence(expenses, scrollDown),
  "expenses-month-picker": sequence(expenses, pressMatching(/^(March 2026|2026年3月)$/)),
  "expense-form": sequence(expenseForm, fill("expense.amount", "9800")),
  "expense-date-picker": sequence(expenseForm, pressStarting("common.date")),
  "expense-entry-picker": sequence(expenseForm, pressStarting("expense.diaryEntry")),
  "year-review": yearReview,
  "year-review-end": sequence(yearReview, scrollDown),
  "year-review-share": sequence(yearReview, press("review.share")),
  diary,
  calendar: sequence(diary, choose("diary.views.calendar"), ({ choose }) =>
    choose(/^(12 March|3月12日)/),
  ),
  "diary-entry": diaryEntry,
  "diary-ticket": pressMatching(/^(Opening night|舞台初日)/),
  "diary-form": sequence(diaryEntry, press("common.edit")),
  "diary-form-plan": sequence(
    pressMatching(/^(Fan meeting|ファンミーティング)/),
    press("common.edit"),
    scrollDown,
  ),
  "expense-picker": sequence(diaryEntry, press("diary.linkExpense")),
  search: sequence(press("common.search"), ({ fill, t }) =>
    fill(t("search.label"), t("common.idol") === "推し" ? "つあー" : "tour"),
  ),
  settings,
  currency: sequence(settings, pressStarting("settings.currency")),
  budget: sequence(settings, pressStarting("settings.budget")),
  categories: sequence(
    settings,
    pressStarting("category.title"),
    pressMatching(/^(Archive: Media|アーカイブ: CD・配信)$/),
  ),
  "category-form": sequence(settings, pressStarting("category.title"), press("category.add")),
  "backup-exported": sequence(settings, (driver) => driver.download(driver.t("backup.export"))),
  "backup-progress": sequence(
    ({ open }) => open("?sample=typical&scenario=slow-photos"),
    settings,
    press("backup.export"),
  ),
  "restore-summary": restoreSummary,
  "restore-failed": sequence(settings, (driver) =>
    driver.upload(driver.t("backup.restore"), getSamplePhotoPath("aoi-badge")),
  ),
};

/** The scenes of a first launch on which every permission is denied. */
export const EMPTY_SCENES: Record<string, Scene> = {
  home: sequence(),
  idols,
  merch,
  expenses,
  "year-review": sequence(expenses, press("review.open")),
  settings,
  "idol-form-invalid": sequence(
    press("records.addFirst.idol"),
    fill("idol.hexColor", "blue"),
    press("common.save"),
  ),
  "idol-form-photo-denied": sequence(
    press("records.addFirst.idol"),
    press("photo.add"),
    press("photo.fromCamera"),
  ),
  "idol-form-discard": sequence(
    press("records.addFirst.idol"),
    fill("common.name", "Aoi"),
    press("common.close"),
  ),
  "anniversary-form-denied": sequence(
    pressStarting("records.emptyTitle.anniversary"),
    ({ find, t }) => find("checkbox", t("reminder.offsets.sameDay")).click(),
  ),
  "expense-form-invalid": sequence(
    expenseForm,
    fill("expense.amount", "12.5"),
    press("common.save"),
  ),
  "diary-form": pressStarting("records.emptyTitle.diaryEntry"),
  "home-draft": interruptedEntry,
  "diary-form-draft": sequence(interruptedEntry, pressStarting("home.draftTitle")),
  "deleted-record": openScenario("deleted-record", "common.goBack"),
  "failed-start": openScenario("failed-start", "common.retry"),
};
