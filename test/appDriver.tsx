import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import type { SampleData } from "../dev/sample/writeSample";
import { App } from "../src/App";
import { createTestDevice, type TestDevice } from "./fakes/testDevice";
import { createTestServices } from "./testServices";

type Name = string | RegExp;

/** Lets queries, effects and short timers run. */
export async function flushUpdates(durationMs = 80) {
  // A screen can read in stages, and React commits only between act scopes.
  for (let round = 0; round < 4; round++)
    await act(() => jest.advanceTimersByTimeAsync(durationMs / 4));
}

async function startApp(device: TestDevice) {
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={device} />);
  await flushUpdates();
  await flushUpdates(600);
}

/** Starts the app on a new device that holds `sample`; `configure` can adjust the device first. */
export async function renderApp(
  sample: SampleData = {},
  configure?: (device: TestDevice) => unknown,
) {
  const device = await createTestDevice();
  const { database } = await createTestServices(sample, device);
  await configure?.(device);
  await startApp(device);
  return Object.assign(device, { database });
}

/** Ends the app without letting it clean up, and starts it again. */
export async function restartApp(device: TestDevice) {
  screen.unmount();
  await startApp(device);
}

/** An open sheet covers the screen beneath it. */
function getTopLayer() {
  const modal = screen.queryAllByTestId("modal").at(-1);
  return modal ? within(modal) : screen;
}

export function getControl(role: string, name: Name) {
  return getTopLayer().getByRole(role, { name });
}

export async function press(name: Name, role = "button") {
  fireEvent.press(getControl(role, name));
  await flushUpdates();
}

export const choose = (name: Name) => press(name, "radio");

/** On iOS a tab is a button, which follows the screen's own buttons. */
export function getTab(name: string) {
  return screen.getAllByRole(Platform.OS === "ios" ? "button" : "tab", { name }).at(-1);
}

export async function openTab(name: string) {
  fireEvent.press(getTab(name));
  await flushUpdates();
}

export function getInput(label: string) {
  return getTopLayer().getByLabelText(label);
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(getInput(label), text);
  await flushUpdates();
}

export async function pickDate(fieldLabel: string, date: string) {
  await press(new RegExp(`^${fieldLabel}: `));
  await fill("Date picker", date);
}

/** Presses a button of the open alert, and returns the alert. */
export async function answerAlert(device: TestDevice, label: string) {
  const alert = device.openAlerts.pop();
  const button = [...(alert?.buttons ?? []), { label: alert?.cancelLabel, value: null }].find(
    (other) => other.label === label,
  );
  if (button === undefined) throw new Error(`no open alert has button "${label}"`);
  await act(async () => alert.resolve(button.value));
  await flushUpdates();
  return alert;
}

export async function changeAppState(state: "active" | "background") {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(
    ([type], index) => type === "change" && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => {
    for (const [, listener] of listeners) listener(state);
  });
  await flushUpdates();
}

export function expectText(...texts: Name[]) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(...texts: Name[]) {
  for (const text of texts) expect(screen.queryAllByText(text)).toHaveLength(0);
}

/** FlashList recycles cells, so a row's position in the tree is not its position in the list. */
function getListIndex(element): number {
  if (element === null) return -1;
  return element.props.index ?? getListIndex(element.parent);
}

/** Returns the visible texts that match `pattern`, in reading order. */
export function listTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((element) => element.props.children);
}

/** Returns the images on the screen, which are decorative and so have no role or name. */
export function listPhotoImages() {
  return screen.root.findAll(
    (node) =>
      typeof node.type !== "string" &&
      typeof node.props.source?.uri === "string" &&
      node.props.onError,
  );
}
