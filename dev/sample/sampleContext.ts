import { addDays, type LocalDate } from "../../src/domain/date/localDate";
import type { Idol } from "../../src/domain/idol/idol";
import type { Language } from "../../src/domain/settings/settings";
import { buildIdol } from "./recordBuilders";

export type SampleIdolKey = "aoi" | "hinata" | "momo" | "ren";

/** What the parts of the typical sample share. */
export type SampleContext = {
  /** Returns the date `dayCount` days from today. */
  getDate(dayCount: number): LocalDate;
  translate(english: string, japanese: string): string;
  idols: Record<SampleIdolKey, Idol>;
};

export function createSampleContext(today: LocalDate, language: Language): SampleContext {
  const getDate = (dayCount: number): LocalDate => addDays(today, dayCount);
  const translate = (english: string, japanese: string): string =>
    language === "ja" ? japanese : english;
  const idols = {
    aoi: buildIdol({
      name: translate("Aoi", "あおい"),
      genre: translate("J-pop", "アイドル"),
      color: "#3A7BD5",
      photoPath: "aoi-portrait.jpg",
      fanSince: getDate(-1074),
      isMain: true,
    }),
    hinata: buildIdol({
      name: translate("Hinata", "ひなた"),
      genre: "VTuber",
      color: "#F5B301",
      photoPath: "hinata-portrait.jpg",
      fanSince: getDate(-629),
      notes: translate(
        "Found her through the late-night singing streams.",
        "深夜の歌枠で出会った。",
      ),
    }),
    momo: buildIdol({
      name: translate("Momo", "もも"),
      genre: "K-pop",
      color: "#E86A9E",
      photoPath: "momo-portrait.jpg",
      fanSince: getDate(-411),
    }),
    ren: buildIdol({
      name: translate("Ren", "蓮"),
      genre: translate("Stage actor", "舞台俳優"),
      color: "#2FB37C",
    }),
  };
  return { getDate, translate, idols };
}
