import { openDatabaseAsync } from "expo-sqlite";
import { packFile } from "../../assets/content/index.js";
import { deviceDatabase } from "./deviceDatabase.js";

const PACK_PATH = `cache/pack/${packFile.name}`;
const WHOLE_PACK = { size: packFile.byteCount, isValid: true };

// Paths mapped to `{ size, isValid }`.
const mockFiles = new Map();
const mockCopy = jest.fn();

jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "bundle/pack" }) }) },
}));
jest.mock("expo-file-system", () => {
  const joinPath = (parts) => parts.map((part) => part.uri ?? part).join("/");
  const listPaths = (uri) => [...mockFiles.keys()].filter((path) => path.startsWith(uri));
  return {
    Paths: { cache: "cache" },
    Directory: function Directory(...parts) {
      const uri = joinPath(parts);
      const remove = () => listPaths(uri).forEach((path) => mockFiles.delete(path));
      return { uri, exists: listPaths(uri).length > 0, create() {}, delete: remove };
    },
    File: function File(...parts) {
      const uri = joinPath(parts);
      return { uri, exists: mockFiles.has(uri), size: mockFiles.get(uri)?.size, copy: mockCopy };
    },
  };
});
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async (name, _options, directory) => ({
    closeAsync: async () => {},
    getAllSync() {
      if (!mockFiles.get(`${directory}/${name}`).isValid) throw new Error("file is not a database");
      return [];
    },
  })),
}));

beforeEach(() => {
  mockFiles.clear();
  mockCopy.mockImplementation(async ({ uri }) => mockFiles.set(uri, WHOLE_PACK));
});

test("the first launch copies the pack", async () => {
  await deviceDatabase.open();

  expect(mockFiles.get(PACK_PATH)).toEqual(WHOLE_PACK);
});

test("a later launch copies nothing", async () => {
  mockFiles.set(PACK_PATH, WHOLE_PACK);

  await deviceDatabase.open();

  expect(mockCopy).not.toHaveBeenCalled();
});

test.each([
  ["truncated", { size: 4096, isValid: true }],
  ["corrupt", { size: packFile.byteCount, isValid: false }],
])("a %s copy is replaced", async (_name, file) => {
  mockFiles.set(PACK_PATH, file);

  await deviceDatabase.open();

  expect(mockFiles.get(PACK_PATH)).toEqual(WHOLE_PACK);
});

test("a new pack removes the copy of the earlier one", async () => {
  mockFiles.set("cache/pack/pack-earlier.db", WHOLE_PACK);

  await deviceDatabase.open();

  expect([...mockFiles.keys()]).toEqual([PACK_PATH]);
});

test("a copy that a full disk cuts short is rejected", async () => {
  mockCopy.mockImplementation(async ({ uri }) => mockFiles.set(uri, { size: 1 }));

  await expect(deviceDatabase.open()).rejects.toThrow("is damaged");
});

test("the database is opened so that closing it cannot crash FTS5", async () => {
  await deviceDatabase.open();

  expect(openDatabaseAsync.mock.lastCall[1]).toEqual({
    finalizeUnusedStatementsBeforeClosing: false,
  });
});
