import {
  createLocalDate,
  getDateParts,
  getMonthNumber,
  getYear,
} from "../../src/domain/date/localDate";
import type { DiaryEntry } from "../../src/domain/diary/diaryEntry";
import { buildDiaryEntry } from "./recordBuilders";
import type { SampleContext } from "./sampleContext";

export function createTypicalDiary({ getDate, translate, idols }: SampleContext): DiaryEntry[] {
  const { aoi, hinata, momo, ren } = idols;
  const harbourHall = translate("Harbour Hall", "ハーバーホール");
  const today = getDate(0);
  return [
    buildDiaryEntry({
      date: getDate(-2),
      title: translate("Blue Hour Tour, Osaka", "Blue Hourツアー 大阪"),
      idolId: aoi.id,
      venue: harbourHall,
      seat: translate("Arena B4, 12", "アリーナB4 12番"),
      text: translate(
        "The whole hall turned blue for the encore. She looked right at our block, and I forgot every word of the call.",
        "アンコールで会場が一面の青に。こっちのブロックを見てくれて、コールが全部飛んだ。",
      ),
      photoPaths: ["aoi-stage.jpg", "aoi-penlight.jpg", "aoi-acrylic-stand.jpg", "aoi-badge.jpg"],
    }),
    buildDiaryEntry({
      date: getDate(-9),
      title: translate("3D anniversary stream", "3D周年配信"),
      kind: "stream",
      idolId: hinata.id,
      text: translate("Two new songs. I cried at the second.", "新曲が2曲。2曲目で泣いた。"),
      photoPaths: ["hinata-stage.jpg"],
    }),
    buildDiaryEntry({
      date: getDate(-33),
      title: translate("Collab café", "コラボカフェ"),
      kind: "cafe",
      idolId: momo.id,
      text: translate(
        "Peach soda, and her coaster on the first try.",
        "ピーチソーダを注文。コースター自引きできた！",
      ),
    }),
    buildDiaryEntry({
      date: getDate(-75),
      title: translate("First showcase", "初ショーケース"),
      idolId: momo.id,
      venue: translate("Studio Nine", "スタジオナイン"),
      photoPaths: ["momo-stage.jpg", "momo-penlight.jpg"],
    }),
    buildDiaryEntry({
      date: getDate(-190),
      title: translate("Seaside festival", "海辺のフェス"),
      idolId: aoi.id,
      photoPaths: ["aoi-trading-card.jpg", "aoi-album.jpg"],
    }),
    buildDiaryEntry({
      date: createLocalDate(
        getYear(today) - 1,
        getMonthNumber(today),
        Math.min(getDateParts(today).day, 28),
      ),
      title: translate("Hall tour final", "ホールツアー千秋楽"),
      idolId: aoi.id,
      venue: harbourHall,
      text: translate(
        "Caught a streamer with her handwriting on it.",
        "メッセージ入りの銀テープを取れた。",
      ),
      photoPaths: ["aoi-plushie.jpg", "aoi-stage.jpg"],
    }),
    buildDiaryEntry({
      date: getDate(18),
      title: translate("Fan meeting", "ファンミーティング"),
      kind: "fanMeeting",
      idolId: aoi.id,
      venue: harbourHall,
      reminders: ["dayBefore"],
      ticketStatus: "won",
      paymentDeadline: getDate(5),
    }),
    buildDiaryEntry({
      date: getDate(64),
      title: translate("Opening night", "舞台初日"),
      kind: "other",
      idolId: ren.id,
      ticketStatus: "applied",
      resultDate: getDate(11),
    }),
  ];
}
