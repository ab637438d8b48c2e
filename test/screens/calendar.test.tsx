import { buildAnniversary, buildDiaryEntry, buildMerchItem } from "../../dev/sample/recordBuilders";
import { choose, expectText, getControl, press, renderApp } from "../appDriver";

const sample = {
  anniversaries: [buildAnniversary({ title: "Aoi's birthday", day: 21, year: 2000 })],
  diaryEntries: [
    buildDiaryEntry({ title: "Spring Tour", date: "2026-03-08", photoPaths: ["cover.jpg"] }),
    buildDiaryEntry({
      title: "Summer Tour",
      date: "2026-07-04",
      ticketStatus: "won",
      paymentDeadline: "2026-03-21",
    }),
  ],
  merch: [buildMerchItem({ name: "Sun bear", status: "preordered", expectedDate: "2026-03-21" })],
};

beforeEach(async () => {
  await renderApp(sample);
  await press("Diary");
  await choose("Calendar");
});

it("lists the chosen day's anniversary, deadline and pre-order", async () => {
  await choose("21 March · 3 records");
  expectText("Aoi's birthday", "Pay for ticket by 21 Mar", "Sun bear");
});

it("shows an entry's cover on its day", () => {
  const images = getControl("radio", "8 March · 1 record").findAll(
    (node) => node.props.source?.uri === "file:///photos/cover.jpg",
  );
  expect(images).not.toHaveLength(0);
});

it("starts a new entry on the chosen day", async () => {
  await choose("15 March");
  await press("Add to this day");
  await press("Add diary entry");
  expect(getControl("button", "Date: 15 Mar 2026")).toBeOnTheScreen();
});

it("jumps to any month, with that year's occurrence", async () => {
  await press("March 2026");
  await press("Next year");
  await choose("March 2027");
  await choose("21 March · 1 record");
  expectText("Sun 21 Mar 2027 · turns 27");
});
