// protobufjs constructs a TextDecoder when it is imported, which Hermes does not have.

const VARINT = 0
const FIXED_64 = 1
const LENGTH_DELIMITED = 2
const FIXED_32 = 5
const MAX_VARINT_BITS = 70

/** The fields of one message in the Protocol Buffers wire format. */
export class ProtobufMessage {
  private readonly integers = new Map<number, number>()
  private readonly byteFields: { fieldNumber: number; value: Uint8Array }[] = []
  private offset = 0

  /** Throws a `RangeError` when `bytes` is malformed. */
  constructor(private readonly bytes: Uint8Array) {
    while (this.offset < bytes.length) this.readField()
  }

  /** Returns an `int32` or enum field, or 0 when it is absent. */
  getInteger(fieldNumber: number): number {
    return this.integers.get(fieldNumber) ?? 0
  }

  /** Returns a `bytes` or `string` field, or no bytes when it is absent. */
  getBytes(fieldNumber: number): Uint8Array {
    return this.getRepeatedBytes(fieldNumber).pop() ?? new Uint8Array(0)
  }

  getRepeatedBytes(fieldNumber: number): Uint8Array[] {
    return this.byteFields
      .filter((field) => field.fieldNumber === fieldNumber)
      .map((field) => field.value)
  }

  private readField(): void {
    const tag = this.readVarint()
    const fieldNumber = tag >>> 3
    const wireType = tag & 0x07
    switch (wireType) {
      case VARINT:
        this.integers.set(fieldNumber, this.readVarint())
        break
      case LENGTH_DELIMITED:
        this.byteFields.push({ fieldNumber, value: this.readBytes(this.readVarint()) })
        break
      case FIXED_32:
      case FIXED_64:
        this.readBytes(wireType === FIXED_32 ? 4 : 8)
        break
      default:
        throw new RangeError(`unsupported wire type ${wireType} before offset ${this.offset}`)
    }
  }

  /** Returns the low 32 bits as a signed integer. */
  private readVarint(): number {
    let value = 0
    for (let shift = 0; shift < MAX_VARINT_BITS; shift += 7) {
      const byte = this.readBytes(1)[0] ?? 0
      if (shift < 32) value |= (byte & 0x7f) << shift
      if (byte < 0x80) return value
    }
    throw new RangeError(`varint before offset ${this.offset} is longer than 10 bytes`)
  }

  private readBytes(length: number): Uint8Array {
    if (length < 0 || this.offset + length > this.bytes.length) {
      throw new RangeError(`cannot read ${length} bytes at offset ${this.offset}`)
    }
    this.offset += length
    return this.bytes.subarray(this.offset - length, this.offset)
  }
}
