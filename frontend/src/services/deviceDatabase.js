import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { packFile } from "../../assets/content/index.js";
import { createDatabase } from "../data/createDatabase.js";

// Finalizing the statements that FTS5 owns crashes on close (expo/expo#38168).
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

/** Replaces everything in `directory`, so the copies of earlier packs go too. */
async function copyPack(directory) {
  const asset = await Asset.fromModule(packFile.asset).downloadAsync();
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  await new File(asset.localUri).copy(new File(directory, packFile.name));
}

/** Resolves to null if the copy is missing, truncated or not a pack. */
async function openVerifiedCopy(directory) {
  const file = new File(directory, packFile.name);
  if (!file.exists || file.size !== packFile.byteCount) return null;

  const connection = await openDatabaseAsync(packFile.name, OPEN_OPTIONS, directory.uri);
  try {
    connection.getAllSync("SELECT articleCount FROM pack");
    return connection;
  } catch {
    await connection.closeAsync();
    return null;
  }
}

export const deviceDatabase = {
  /** The copy lives in the cache directory: it can be made again, and must stay out of backups. */
  async open() {
    const directory = new Directory(Paths.cache, "pack");
    let connection = await openVerifiedCopy(directory);
    if (!connection) {
      await copyPack(directory);
      connection = await openVerifiedCopy(directory);
    }
    if (!connection) throw new Error(`The copy of ${packFile.name} is damaged`);
    return createDatabase((sql) => {
      const statement = connection.prepareSync(sql);
      return (parameters) => statement.executeSync(parameters).getAllSync();
    });
  },
};
