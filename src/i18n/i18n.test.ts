import { i18n } from "./i18n";
import { en } from "./locales/en/resources";
import { ja } from "./locales/ja/resources";

function listKeys(resources: object, prefix = ""): string[] {
  const keys = Object.entries(resources).flatMap(([key, value]) =>
    typeof value === "string" ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
  return keys.filter((key) => !/_(one|two|few)$/.test(key)).sort();
}

it("has a Japanese text for every English one", () => {
  expect(listKeys(ja)).toEqual(listKeys(en));
});

it("writes English ordinals without the engine's Intl.PluralRules", () => {
  const ordinals = [1, 2, 3, 11, 22].map(
    (count) => i18n.t("anniversary.nth", { count, ordinal: true }).split(" ")[0],
  );
  expect(ordinals).toEqual(["1st", "2nd", "3rd", "11th", "22nd"]);
});

it("leaves template syntax in a user's text alone", () => {
  expect(i18n.t("idol.deleteTitle", { name: "$t(common.save) {{count}} <b>" })).toBe(
    "Delete $t(common.save) {{count}} <b>?",
  );
});
