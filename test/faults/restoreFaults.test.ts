import { AppError } from "../../src/domain/errors";
import { createSmallSample, exportBytes, restoreBytes, rezip, stageBytes } from "../backupHelpers";
import {
  createTestServices,
  expectNoOrphanedPhotos,
  ignoreWarnings,
  readUserData,
  restartServices,
} from "../testServices";

ignoreWarnings();

const oldSample = createSmallSample("old");
let backup;
let oldData;
let newData;

beforeEach(async () => {
  const source = await createTestServices(createSmallSample("new"));
  backup = await exportBytes(source);
  newData = await readUserData(source);
  oldData = await readUserData(await createTestServices(oldSample));
});

async function countRestoreSteps() {
  const services = await createTestServices(oldSample);
  services.faults.clear();
  await restoreBytes(services, backup);
  return services.faults.getOperationCount();
}

it.each([
  ["failure", (index, faultIndex) => index === faultIndex],
  ["kill", (index, faultIndex) => index >= faultIndex],
])("leaves exactly the old data or the new after a %s at any step", async (_title, isFailing) => {
  const stepCount = await countRestoreSteps();
  const outcomes = new Set();

  for (let faultIndex = 0; faultIndex < stepCount; faultIndex++) {
    const services = await createTestServices(oldSample);
    services.faults.failWhen((_name, index) => isFailing(index, faultIndex));
    const isRestored = await restoreBytes(services, backup).then(
      () => true,
      () => false,
    );
    const restarted = await restartServices(services);

    expect(await readUserData(restarted)).toEqual(isRestored ? newData : oldData);
    await expectNoOrphanedPhotos(restarted);
    expect(restarted.temporaryDirectory.files.size).toBe(0);
    outcomes.add(isRestored);
  }

  expect(outcomes.size).toBe(2);
});

it("refuses every truncation", async () => {
  const services = await createTestServices(oldSample);

  for (let length = 0; length < backup.length; length++) {
    await expect(stageBytes(services, backup.slice(0, length))).rejects.toMatchObject({
      code: length < 4 ? "notZip" : "truncatedBackup",
    });
  }

  expect(await readUserData(services)).toEqual(oldData);
});

it.each([
  ["stored", (bytes) => bytes],
  ["deflated", (bytes) => rezip(bytes, () => undefined)],
])(
  "refuses a flip of any byte of a %s archive, or restores identical data",
  async (_title, convert) => {
    const services = await createTestServices(oldSample);
    const archive = convert(backup);
    let expectedData = oldData;

    for (let offset = 0; offset < archive.length; offset++) {
      const damaged = archive.slice();
      damaged[offset] ^= 1 << (offset % 8);
      const error = await restoreBytes(services, damaged).catch((reason) => reason);
      if (error) {
        expect(error).toBeInstanceOf(AppError);
      } else {
        expectedData = newData;
        expect(await readUserData(services)).toEqual(newData);
      }
    }

    expect(await readUserData(services)).toEqual(expectedData);
    await expectNoOrphanedPhotos(services);
  },
);
