interface CrossDeviceFlowProps {
  /** The scanned text, which starts with `fernkey:`. */
  code: string
  onScanAgain: () => void
}

export function CrossDeviceFlow(_props: CrossDeviceFlowProps): null {
  return null
}
