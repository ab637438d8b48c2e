import { createTask } from "./task";

it("yields to timers once a time slice has elapsed", async () => {
  const task = createTask({});
  jest.advanceTimersByTime(30);

  const checkpoint = task.checkpoint();

  expect(jest.getTimerCount()).toBe(1);
  await jest.runAllTimersAsync();
  await checkpoint;
});
