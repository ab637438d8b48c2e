import { test as base, expect, type Locator, type Page } from "@playwright/test";

import { i18n } from "../src/i18n/i18n";

const NOW = new Date("2026-03-10T10:00:00+09:00");

type Role = Parameters<Page["getByRole"]>[0];

/** Drives the preview by role and label, as a user does. */
export function createDriver(page: Page, language = "en") {
  const t = i18n.getFixedT(language);
  const find = (role: Role, name: string | RegExp): Locator =>
    page.getByRole(role, { name, exact: true }).last();
  const press = (name: string | RegExp): Promise<void> => find("button", name).click();

  return {
    page,
    t,
    find,
    press,
    findText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    choose: (name: string | RegExp) => find("radio", name).click(),
    openTab: (name: string) => find("tab", name).click(),
    fill: (label: string, text: string) => find("textbox", label).fill(text),
    async open(query = "") {
      await page.goto(`/${query}`);
      await find("tab", t("tabs.Home")).waitFor();
    },
    async enterDate(date: string) {
      await find("textbox", "YYYY-MM-DD").fill(date);
      await press(t("common.done"));
    },
    /** Presses `name`, and gives `files` to the file chooser that opens. */
    async upload(name: string, files: Parameters<Locator["setInputFiles"]>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(name)]);
      await chooser.setFiles(files);
    },
    /** Presses `name`, and returns the file that is shared. */
    async download(name: string) {
      const [download] = await Promise.all([page.waitForEvent("download"), press(name)]);
      return download;
    },
  };
}

export type Driver = ReturnType<typeof createDriver>;

export function getSamplePhotoPath(name: string): string {
  return `dev/public/sample-photos/${name}.jpg`;
}

/** Every test starts at `NOW`, and fails on a console error or a request to another host. */
export const test = base.extend<{ driver: Driver }>({
  driver: async ({ page, locale, baseURL }, use) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(String(error)));
    page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    page.on("request", (request) => {
      const url = request.url().replace(/^blob:/, "");
      if (!url.startsWith(`${baseURL}/`) && !url.startsWith("data:"))
        problems.push(`request to ${url}`);
    });
    await page.clock.setSystemTime(NOW);
    await use(createDriver(page, locale?.slice(0, 2)));
    // React logs the error that the failed-start scenario raises on purpose.
    expect(problems.filter((problem) => !problem.includes("scenario is failed-start"))).toEqual([]);
  },
});
