import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createExpoNotificationScheduler } from "./expoNotificationScheduler";

jest.mock("expo-notifications", () => ({
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const target = { kind: "anniversary", recordId: "1" };
const notification = {
  id: "anniversary:1",
  title: "Birthday",
  body: "It's today",
  fireAt: 1_800_000_000_000,
  target,
};

beforeEach(() => jest.clearAllMocks());

it.each([
  ["granted", { granted: true }, "granted"],
  [
    "provisional on iOS",
    { granted: false, status: "undetermined", canAskAgain: true, ios: { status: 3 } },
    "granted",
  ],
  [
    "denied but askable on Android 13",
    { granted: false, status: "denied", canAskAgain: true },
    "askable",
  ],
  ["denied for good", { granted: false, status: "denied", canAskAgain: false }, "denied"],
])("maps a permission that is %s", async (_title, status, expected) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status);
  expect(await createExpoNotificationScheduler().getPermission()).toBe(expected);
});

it("creates a channel before the prompt on Android only", async () => {
  await createExpoNotificationScheduler().requestPermission();
  const [promptOrder] = jest.mocked(Notifications.requestPermissionsAsync).mock.invocationCallOrder;
  const channelOrders = jest.mocked(Notifications.setNotificationChannelAsync).mock
    .invocationCallOrder;
  expect(channelOrders.map((order) => order < promptOrder)).toEqual(
    Platform.OS === "android" ? [true] : [],
  );
});

it("schedules a DATE trigger on the channel, under the notification's id", async () => {
  await createExpoNotificationScheduler().schedule(notification);
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0]).toMatchObject({
    identifier: "anniversary:1",
    trigger: { type: "date", date: 1_800_000_000_000, channelId: "reminders" },
  });
});

it("lists what it scheduled, although iOS drops the trigger's date", async () => {
  const scheduler = createExpoNotificationScheduler();
  await scheduler.schedule(notification);
  const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall;
  jest
    .mocked(Notifications.getAllScheduledNotificationsAsync)
    .mockResolvedValue([{ ...request, trigger: { type: "timeInterval", seconds: 5 } }]);
  expect(await scheduler.listScheduled()).toEqual([notification]);
});

it("shows notifications in the foreground", async () => {
  createExpoNotificationScheduler();
  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it("reports a launch tap once, although it also arrives as an event", () => {
  const response = {
    notification: { request: { identifier: "a", content: { data: { fireAt: 1, target } } } },
  };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response);
  const listener = jest.fn();

  createExpoNotificationScheduler().subscribeToTaps(listener);
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
