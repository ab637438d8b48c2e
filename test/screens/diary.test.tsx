import { buildDiaryEntry, buildExpense, buildIdol } from "../../dev/sample/recordBuilders";
import type { SampleData } from "../../dev/sample/writeSample";
import { findLatestDraft } from "../../src/repositories/draftRepository";
import {
  answerAlert,
  changeAppState,
  choose,
  expectText,
  fill,
  flushUpdates,
  getControl,
  getInput,
  listTexts,
  pickDate,
  press,
  renderApp,
  restartApp,
} from "../appDriver";
import type { TestDevice } from "../fakes/testDevice";
import { expectNoOrphanedPhotos, readUserData } from "../testServices";

const aoi = buildIdol({ name: "Aoi", isMain: true, fanSince: "2023-04-01" });
const concert = buildDiaryEntry({
  title: "Spring Tour",
  date: "2026-03-08",
  idolId: aoi.id,
  venue: "Harbour Hall",
});

async function openNewEntry(sample: SampleData = { idols: [aoi] }) {
  const device = await renderApp(sample);
  await press("Add");
  await press("Add diary entry");
  return device;
}

async function addPhotos(device: TestDevice, uris: string[]) {
  device.pickedUris = uris;
  await press("Add photos");
  await press("Choose from library");
}

describe("writing an entry", () => {
  it("shows it with the day as a fan and its ordinal, which skips lost tickets", async () => {
    await openNewEntry({
      idols: [aoi],
      diaryEntries: [
        concert,
        buildDiaryEntry({ date: "2026-01-01", idolId: aoi.id, ticketStatus: "lost" }),
      ],
    });
    await fill("Title", "Encore show");
    await fill("Your day", "The hall turned blue.");
    await fill("Seat", "B4");
    await press("Save");
    expectText(
      "Encore show",
      "The hall turned blue.",
      "B4",
      "Your 2nd live with Aoi",
      "Tuesday 10 March 2026 · day 1,075 as a fan",
    );
  });

  it("saves the chosen cover first, without a removed photo", async () => {
    const device = await openNewEntry();
    await fill("Title", "Encore show");
    await addPhotos(device, ["one", "two", "three"]);
    await press("Photo 3");
    await press("Use as cover");
    await press("Photo 2");
    await press("Remove photo");
    await press("Save");

    expect((await readUserData(device)).diaryEntries[0].photoPaths).toEqual(["three", "two"]);
    await expectNoOrphanedPhotos(device);
  });

  it("takes no more than 20 photos over several picks", async () => {
    const device = await openNewEntry();
    await addPhotos(device, Array(15).fill("photo"));
    await addPhotos(device, Array(15).fill("photo"));
    expectText("Photos · 20 of 20");
  });

  it("shows the import's progress", async () => {
    const device = await openNewEntry();
    device.faults.pauseWhen((name) => name.startsWith("writeFile"));
    await addPhotos(device, ["one", "two"]);
    expectText("Adding photo 1 of 2");
    expect(getControl("button", "Save")).toBeDisabled();
  });

  it("keeps the other photos when one cannot be read", async () => {
    await addPhotos(await openNewEntry(), ["one", "unreadable", "three"]);
    expectText("Photos · 2 of 20", "1 photo couldn't be read. Try another.");
  });

  it("suggests earlier venues", async () => {
    await openNewEntry({ idols: [aoi], diaryEntries: [concert] });
    await fill("Venue", "harb");
    await press("Harbour Hall");
    expect(getInput("Venue")).toHaveDisplayValue("Harbour Hall");
  });

  it("offers the text again after the app is killed", async () => {
    const device = await openNewEntry();
    await fill("Your day", "I forgot every word");
    await flushUpdates(500);
    await restartApp(device);
    await press(/Continue where you left off/);
    expect(getInput("Your day")).toHaveDisplayValue("I forgot every word");
  });

  it("stores the text at once when the app goes to the background", async () => {
    const device = await openNewEntry();
    await fill("Your day", "Last words");
    await changeAppState("background");
    expect((await findLatestDraft(device.database)).values.text).toBe("Last words");
  });

  it("starts over from a restored draft", async () => {
    const device = await openNewEntry();
    await fill("Title", "Abandoned");
    await flushUpdates(500);
    await restartApp(device);
    await press(/Continue where you left off/);
    await press("Start over");
    await answerAlert(device, "Delete");
    expect(getInput("Title")).toHaveDisplayValue("");
  });

  it("leaves no draft after saving", async () => {
    const device = await openNewEntry();
    await fill("Title", "Encore show");
    await press("Save");
    await flushUpdates(1000);
    expect(await findLatestDraft(device.database)).toBeNull();
  });
});

it("opens an entry's photos full screen", async () => {
  await renderApp({ idols: [aoi], diaryEntries: [{ ...concert, photoPaths: ["a.jpg", "b.jpg"] }] });
  await press(/Spring Tour/);
  await press("Open photo 2 of 2");
  expectText("Viewing file:///photos/b.jpg");
});

it("shows the next plan, the latest entry and an earlier year's on Home", async () => {
  const others = [
    ["Entry next", "2026-03-28"],
    ["Entry later", "2026-05-01"],
    ["Entry latest", "2026-03-09"],
    ["Entry old", "2024-03-10"],
  ];
  await renderApp({
    diaryEntries: others.map(([title, date]) => buildDiaryEntry({ title, date })),
  });
  expect(listTexts(/^Entry|^On this day|^D-/)).toEqual([
    "Entry next",
    "D-18",
    "Entry latest",
    "On this day, 2 years ago",
    "Entry old",
  ]);
});

describe("the timeline", () => {
  beforeEach(async () => {
    await renderApp({
      idols: [aoi],
      diaryEntries: [buildDiaryEntry({ title: "Winter Tour", date: "2026-01-20" }), concert],
    });
    await press("Diary");
  });

  it("is newest first, grouped by month", () => {
    expect(listTexts(/Tour$|^\w+ 2026$/)).toEqual([
      "March 2026",
      "Spring Tour",
      "January 2026",
      "Winter Tour",
    ]);
  });

  it("filters by idol", async () => {
    await choose("Aoi");
    expect(listTexts(/Tour$/)).toEqual(["Spring Tour"]);
  });
});

describe("an event's cost", () => {
  const ticket = buildExpense({ notes: "January ticket", date: "2026-01-15", amount: 9800 });
  const sample = { idols: [aoi], diaryEntries: [concert], expenses: [ticket] };

  it("adds up an existing expense and a new one, whatever their dates", async () => {
    await renderApp(sample);
    await press(/Spring Tour/);
    await press("Link an existing expense");
    await press(/January ticket/);
    await press(/^Add expense/);
    await fill("Amount", "8200");
    await pickDate("Date", "2026-04-02");
    await press("Save");
    expectText("Spent ¥18,000");
  });

  it("takes a link made from the expense's form", async () => {
    await renderApp(sample);
    await press("Add");
    await press("Add expense");
    await fill("Amount", "500");
    await press(/^Diary entry: /);
    await press(/Spring Tour/);
    await press("Save");
    expectText("Sun 8 Mar · Live · Aoi · ¥500");
  });

  it("keeps the expenses of a deleted entry", async () => {
    const device = await renderApp({
      ...sample,
      expenses: [{ ...ticket, diaryEntryId: concert.id }],
    });
    await press(/Spring Tour/);
    await press("Edit");
    await press("Delete entry");
    await answerAlert(device, "Delete");
    expect(await readUserData(device)).toMatchObject({
      diaryEntries: [],
      expenses: [{ amount: 9800, diaryEntryId: null }],
    });
  });
});
