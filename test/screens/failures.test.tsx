import { act, screen } from "@testing-library/react-native";

import { buildIdol, buildMerchItem } from "../../dev/sample/recordBuilders";
import {
  changeAppState,
  expectNoText,
  expectText,
  fill,
  getInput,
  listPhotoImages,
  openTab,
  press,
  renderApp,
} from "../appDriver";

// React logs every error that a boundary catches.
beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => {}));

it("offers Retry after a failed start, and keeps the data", async () => {
  const device = await renderApp({ idols: [buildIdol({ isMain: true })] }, ({ faults }) =>
    faults.failWhen(() => true),
  );
  expectText("Couldn't open this");
  expect(device.hideSplashScreen).toHaveBeenCalled();

  device.faults.clear();
  await press("Retry");

  expectText("Aoi");
});

it("says that the database is from a newer version", async () => {
  await renderApp({}, ({ sqlite }) => sqlite.exec("PRAGMA user_version = 99"));
  expectText(/saved by a newer version of Tomoshi/);
});

it("offers Retry after a screen's failed read", async () => {
  const device = await renderApp({ merch: [buildMerchItem({ name: "Sun bear" })] });
  device.faults.failWhen((name) => name.includes("FROM merchItems"));
  await openTab("Merch");
  expectText("Couldn't open this");

  device.faults.clear();
  await press("Retry");

  expectText("Sun bear");
});

it("keeps an open form when a refresh fails", async () => {
  const device = await renderApp();
  await press("Add your first idol");
  await fill("Name", "Aoi");
  device.faults.failWhen((name) => name.includes("FROM categories"));
  await changeAppState("active");
  expect(getInput("Name")).toHaveDisplayValue("Aoi");
});

it("shows no empty state while a list is loading", async () => {
  const device = await renderApp();
  device.faults.pauseWhen((name) => name.includes("FROM merchItems"));
  await openTab("Merch");
  expectNoText("No merch yet");
});

it("shows a placeholder for a photo whose file is missing", async () => {
  await renderApp({ merch: [buildMerchItem({ photoPath: "gone.jpg" })] });
  await act(async () => listPhotoImages()[0].props.onError({ error: "missing" }));
  expect(screen.getByLabelText("Photo missing")).toBeOnTheScreen();
});
