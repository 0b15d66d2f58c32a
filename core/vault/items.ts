import type { ItemMetadata, Login, Note, Passkey, PasskeyCredential, VaultItem } from "./model"

type RequiredFields = Pick<ItemMetadata, "id" | "title" | "createdAt">

export function createLogin(fields: RequiredFields & Partial<Login>): Login {
  return {
    type: "login",
    updatedAt: fields.createdAt,
    favorite: false,
    deleted: false,
    username: "",
    password: "",
    websites: [],
    appPackages: [],
    totp: null,
    notes: "",
    history: [],
    lastUsedAt: null,
    ...fields,
  }
}

export function createPasskey(
  fields: RequiredFields & PasskeyCredential & Partial<Passkey>
): Passkey {
  return {
    type: "passkey",
    updatedAt: fields.createdAt,
    favorite: false,
    deleted: false,
    loginId: null,
    lastUsedAt: null,
    ...fields,
  }
}

export function createNote(fields: RequiredFields & Partial<Note>): Note {
  return {
    type: "note",
    updatedAt: fields.createdAt,
    favorite: false,
    deleted: false,
    body: "",
    ...fields,
  }
}

export function isLogin(item: VaultItem): item is Login {
  return item.type === "login"
}

export function isPasskey(item: VaultItem): item is Passkey {
  return item.type === "passkey"
}

export function isNote(item: VaultItem): item is Note {
  return item.type === "note"
}
