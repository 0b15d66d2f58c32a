import { useCallback, useState } from "react"
import { Keyboard } from "react-native"

export interface Disclosure {
  isOpen: boolean
  open: () => void
  close: () => void
}

/** The open state of a sheet or the drawer. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false)
  const open = useCallback(() => {
    // The keyboard of a field behind the modal would cover it.
    Keyboard.dismiss()
    setIsOpen(true)
  }, [])
  const close = useCallback(() => setIsOpen(false), [])
  return { isOpen, open, close }
}
