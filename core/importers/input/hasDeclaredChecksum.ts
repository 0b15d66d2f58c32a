const DIRECTORY_RECORD_SIGNATURE = 0x02014b50
const CHECKSUM_OFFSET = 16
const MIN_RECORD_LENGTH = 46
const CRC32_POLYNOMIAL = 0xedb88320

const CRC32_TABLE = new Int32Array(256).map((_, byte) => {
  let crc = byte
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? CRC32_POLYNOMIAL : 0)
  return crc
})

/**
 * Returns true when a record in the directory at the end of the ZIP `archive` has the CRC-32 of
 * `memberBytes`. fflate neither checks nor exposes it, so a damaged member would be read as it is.
 */
export function hasDeclaredChecksum(archive: Uint8Array, memberBytes: Uint8Array): boolean {
  const checksum = computeCrc32(memberBytes)
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength)
  for (let offset = archive.length - MIN_RECORD_LENGTH; offset >= 0; offset--) {
    const isRecord = view.getUint32(offset, true) === DIRECTORY_RECORD_SIGNATURE
    if (isRecord && view.getInt32(offset + CHECKSUM_OFFSET, true) === checksum) return true
  }
  return false
}

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0
  for (let index = 0; index < bytes.length; index++) {
    crc = (crc >>> 8) ^ (CRC32_TABLE[(crc ^ (bytes[index] ?? 0)) & 0xff] ?? 0)
  }
  return ~crc
}
