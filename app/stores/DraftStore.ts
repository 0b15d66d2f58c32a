import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { decryptEnvelope, encryptEnvelope } from "@core/crypto/envelope"

export interface EditorDraft {
  routeName: "LoginEditor" | "NoteEditor"
  itemId?: string
  /** The form fields that differ from the stored item. */
  changedValues: object
}

/** Carries the open editors' unsaved input across a lock, encrypted under the data key. */
export class DraftStore {
  /** In stack order. Each is kept from unlock until its editor has reopened. */
  restoredDrafts: EditorDraft[] = []
  /** A 2FA link can lead to a second editor on top of the first. */
  private readonly draftReaders = new Set<() => EditorDraft>()
  private envelope: Uint8Array | null = null

  constructor(private readonly crypto: CryptoProvider) {}

  /** Returns the function that unregisters the editor. */
  registerEditor(readDraft: () => EditorDraft): () => void {
    this.draftReaders.add(readDraft)
    return () => this.draftReaders.delete(readDraft)
  }

  takeDraft(routeName: EditorDraft["routeName"], itemId?: string): EditorDraft | undefined {
    const draft = this.restoredDrafts.find(
      (candidate) => candidate.routeName === routeName && candidate.itemId === itemId
    )
    this.restoredDrafts = this.restoredDrafts.filter((candidate) => candidate !== draft)
    return draft
  }

  encrypt(dataKey: Uint8Array): void {
    const openDrafts = [...this.draftReaders].map((readDraft) => readDraft())
    const json = JSON.stringify([...openDrafts, ...this.restoredDrafts])
    this.envelope = encryptEnvelope(this.crypto, dataKey, this.crypto.encodeUtf8(json))
    this.draftReaders.clear()
    this.restoredDrafts = []
  }

  decrypt(dataKey: Uint8Array): void {
    const plaintext = this.envelope && decryptEnvelope(this.crypto, dataKey, this.envelope)
    const json = plaintext ? this.crypto.decodeUtf8(plaintext) : "[]"
    this.restoredDrafts = JSON.parse(json) as EditorDraft[]
    this.envelope = null
  }
}
