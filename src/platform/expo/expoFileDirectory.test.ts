import { Directory } from "expo-file-system";

import { storedDirectories, storedFiles } from "../../../test/fakes/expoFileSystem";
import { createExpoFileDirectory } from "./expoFileDirectory";

jest.mock(
  "expo-file-system",
  () => require("../../../test/fakes/expoFileSystem").fakeFileSystemModule,
);

const directory = createExpoFileDirectory(new Directory("file:///documents/photos"));

beforeEach(() => {
  storedFiles.clear();
  storedDirectories.clear();
});

it("lists nothing before the directory exists", async () => {
  expect(await directory.listFileNames()).toEqual([]);
});

it("creates the directory with its first file", async () => {
  await directory.writeFile("a.jpg", Uint8Array.of(1, 2));
  expect([await directory.listFileNames(), await directory.readFile("a.jpg")]).toEqual([
    ["a.jpg"],
    Uint8Array.of(1, 2),
  ]);
});

it("reads a missing file as null", async () => {
  expect(await directory.readFile("gone.jpg")).toBeNull();
});

it("ignores the deletion of a missing file", async () => {
  await expect(directory.deleteFile("gone.jpg")).resolves.toBeUndefined();
});

it("truncates a file that is opened for writing", async () => {
  await directory.writeFile("a.zip", Uint8Array.of(9, 9, 9));
  const writer = await directory.openWriter("a.zip");
  await writer.write(Uint8Array.of(1));
  await writer.write(Uint8Array.of(2));
  await writer.close();
  expect(await directory.readFile("a.zip")).toEqual(Uint8Array.of(1, 2));
});

it("reads ranges in any order", async () => {
  await directory.writeFile("a.zip", Uint8Array.of(1, 2, 3, 4));
  const reader = await directory.openReader("a.zip");
  expect([reader.size, await reader.read(2, 2), await reader.read(0, 1)]).toEqual([
    4,
    Uint8Array.of(3, 4),
    Uint8Array.of(1),
  ]);
});
