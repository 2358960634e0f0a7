import { Asset } from "expo-asset";
import { packFile } from "../../frontend/assets/content/index.js";

/** expo-sqlite's web build lacks FTS5, and Metro cannot bundle SQLite's own, so it is a script. */
async function loadSqlite() {
  await new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement("script"), {
      src: "/sqlite3.js",
      onload: resolve,
      onerror: () => reject(new Error("Cannot load /sqlite3.js")),
    });
    document.head.append(script);
  });
  // Its only warning is that a storage backend, which this database does not use, is missing.
  globalThis.sqlite3ApiConfig = { warn() {} };
  return globalThis.sqlite3InitModule();
}

async function fetchPackBytes() {
  const response = await fetch(Asset.fromModule(packFile.asset).uri);
  if (!response.ok) throw new Error(`Cannot fetch ${packFile.name}: status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Reads the whole pack into memory, and records how long that took for the benchmark. */
export async function loadBrowserDatabase() {
  const start = performance.now();
  const [{ capi, oo1, wasm }, bytes] = await Promise.all([loadSqlite(), fetchPackBytes()]);
  const connection = new oo1.DB();
  connection.checkRc(
    capi.sqlite3_deserialize(
      connection.pointer,
      "main",
      wasm.allocFromTypedArray(bytes),
      bytes.length,
      bytes.length,
      capi.SQLITE_DESERIALIZE_READONLY,
    ),
  );
  performance.measure("load pack", { start });

  return {
    all: (sql, parameters) =>
      connection.selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  };
}
