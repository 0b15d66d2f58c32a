import BlobUtil from "react-native-blob-util"

const { fs } = BlobUtil

export const EXPORT_DIRECTORY = `${fs.dirs.CacheDir}/export`
/** The document picker copies a picked file to `<cache>/<random name>/<this name>`. */
export const PICKED_FILE_NAME = "picked-file"

/** Deletes exported files and copies of picked files, which can hold passwords in plain text. */
export async function deleteTemporaryFiles(): Promise<void> {
  if (await fs.exists(EXPORT_DIRECTORY)) await fs.unlink(EXPORT_DIRECTORY)
  for (const name of await fs.ls(fs.dirs.CacheDir)) {
    const directory = `${fs.dirs.CacheDir}/${name}`
    if (await fs.exists(`${directory}/${PICKED_FILE_NAME}`)) await fs.unlink(directory)
  }
}
