import type { OperationCall } from "./operations"

export interface Vector {
  name: string
  call: OperationCall
  expected: unknown
}
