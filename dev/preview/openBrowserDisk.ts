import { openDB } from "idb"

import type { FakeDisk } from "@dev/services/FakeDevice"

const STORE = "files"

interface BrowserDisk extends FakeDisk {
  flush: () => Promise<unknown>
  clear: () => Promise<void>
}

/** A synchronous disk in memory that copies each change to IndexedDB, so it survives a reload. */
export async function openBrowserDisk(): Promise<BrowserDisk> {
  const database = await openDB("fernkey-preview", 1, {
    upgrade: (newDatabase) => void newDatabase.createObjectStore(STORE),
  })
  const files = new Map<string, Uint8Array | undefined>()
  for (const path of (await database.getAllKeys(STORE)) as string[]) {
    files.set(path, (await database.get(STORE, path)) as Uint8Array)
  }

  return {
    get: (path) => files.get(path),
    set(path, bytes) {
      files.set(path, bytes)
      void database.put(STORE, bytes, path)
    },
    delete(path) {
      files.delete(path)
      void database.delete(STORE, path)
    },
    clear() {
      files.clear()
      return database.clear(STORE)
    },
    // Transactions run in order, so a read completes after every earlier write.
    flush: () => database.count(STORE),
  }
}
