import { render } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { openDatabaseAsync } from "expo-sqlite";
import initSqlJs from "sql.js";

import { createSqlJsConnection } from "../dev/standIns/sqlJsConnection";
import { fill, flushUpdates, press } from "./appDriver";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-file-system", () => require("./fakes/expoFileSystem").fakeFileSystemModule);
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));
jest.mock("expo-image-picker", () => ({ getPendingResultAsync: async () => null }));
jest.mock("expo-notifications", () => ({
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

it("boots index.ts on the Expo adapters and saves an idol", async () => {
  const sqlite = new (await initSqlJs()).Database();
  const { execute, run, getAll } = createSqlJsConnection(sqlite);
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue({ execAsync: execute, runAsync: run, getAllAsync: getAll });
  require("../index");
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;

  render(<RootComponent />);
  await flushUpdates(600);
  await press("Add your first idol");
  await fill("Name", "Aoi");
  await press("Save");

  expect(sqlite.exec("SELECT name, isMain FROM idols")[0].values).toEqual([["Aoi", 1]]);
});
