import KeyRound from "lucide-react-native/icons/key-round"
import StickyNote from "lucide-react-native/icons/sticky-note"
import type { ReactElement } from "react"

import { IconTile } from "@app/components/base/IconTile"
import type { VaultItem } from "@core/vault/model"

import { SiteIcon } from "./SiteIcon"

export function ItemIcon({ item, size }: { item: VaultItem; size?: number }): ReactElement {
  switch (item.type) {
    case "login":
      return <SiteIcon host={item.websites[0]} name={item.title} size={size} />
    case "passkey":
      return <IconTile icon={KeyRound} tone="passkey" size={size} />
    case "note":
      return <IconTile icon={StickyNote} tone="warning" size={size} />
  }
}
