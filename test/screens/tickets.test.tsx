import { buildDiaryEntry, CATEGORY_IDS } from "../../dev/sample/recordBuilders";
import {
  answerAlert,
  changeAppState,
  choose,
  expectNoText,
  expectText,
  fill,
  pickDate,
  press,
  renderApp,
  restartApp,
} from "../appDriver";
import { listScheduledDates, readUserData } from "../testServices";

const application = buildDiaryEntry({
  title: "Summer Tour",
  date: "2026-07-04",
  reminders: ["dayBefore"],
  ticketStatus: "applied",
  resultDate: "2026-03-20",
});

it("goes from Applied to Paid with the right reminders at each step", async () => {
  const device = await renderApp();
  await press(/Your diary is empty/);
  await fill("Title", "Summer Tour");
  await pickDate("Date", "2026-07-04");
  await choose("Applied");
  await pickDate("Result date", "2026-03-20");
  await press("Day before", "checkbox");
  await press("Save");
  expect(listScheduledDates(device)).toEqual(["2026-03-20", "2026-07-03"]);

  await press("I won");
  await fill("Date picker", "2026-03-25");
  expect(listScheduledDates(device)).toEqual(["2026-03-24", "2026-03-25", "2026-07-03"]);

  await press("I paid");
  await answerAlert(device, "Not now");
  expect(listScheduledDates(device)).toEqual(["2026-07-03"]);
});

it("records a linked Tickets expense once it is paid", async () => {
  const device = await renderApp({ diaryEntries: [{ ...application, ticketStatus: "won" }] });
  await press("Ticket not paid yet");
  await press("I paid");
  await answerAlert(device, "Record expense");
  await fill("Amount", "9800");
  await press("Save");
  expectText("Spent ¥9,800");
  expect((await readUserData(device)).expenses).toMatchObject([
    { categoryId: CATEGORY_IDS.tickets, date: "2026-03-10" },
  ]);
});

it("cancels every reminder of a lost ticket and takes it off Home", async () => {
  const device = await renderApp({ diaryEntries: [application] });
  await press("Result on 20 Mar");
  await press("I lost");
  await press("Back");
  expect(listScheduledDates(device)).toEqual([]);
  expectNoText("Summer Tour");
});

it("keeps an unpaid ticket on Home after its deadline", async () => {
  await renderApp({
    diaryEntries: [{ ...application, ticketStatus: "won", paymentDeadline: "2026-03-01" }],
  });
  expectText("Pay for ticket by 1 Mar", "Overdue");
});

it("keeps a win that was recorded after an interrupted edit", async () => {
  const device = await renderApp({ diaryEntries: [application] });
  await press("Result on 20 Mar");
  await press("Edit");
  await fill("Seat", "B4");
  await changeAppState("background");
  await restartApp(device);

  await press("Result on 20 Mar");
  await press("I won");
  await fill("Date picker", "2026-03-25");
  await press("Edit");
  await press("Save");

  expect((await readUserData(device)).diaryEntries).toMatchObject([
    { seat: "B4", ticketStatus: "won", paymentDeadline: "2026-03-25" },
  ]);
});
