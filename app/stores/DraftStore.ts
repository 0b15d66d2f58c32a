import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { decryptEnvelope, encryptEnvelope } from "@core/crypto/envelope"

export interface EditorDraft {
  routeName: "LoginEditor" | "NoteEditor"
  itemId?: string
  /** The form fields that differ from the stored item. */
  changedValues: object
}

/** Carries an open editor's unsaved input across a lock, encrypted under the data key. */
export class DraftStore {
  /** Set by the editor that is open. */
  captureDraft: (() => EditorDraft) | null = null
  /** Set from unlock until the editor has reopened. */
  restoredDraft: EditorDraft | null = null
  private envelope: Uint8Array | null = null

  constructor(private readonly crypto: CryptoProvider) {}

  encrypt(dataKey: Uint8Array): void {
    const draft = this.captureDraft?.() ?? this.restoredDraft
    const plaintext = draft && this.crypto.encodeUtf8(JSON.stringify(draft))
    this.envelope = plaintext && encryptEnvelope(this.crypto, dataKey, plaintext)
    this.captureDraft = null
    this.restoredDraft = null
  }

  decrypt(dataKey: Uint8Array): void {
    const plaintext = this.envelope && decryptEnvelope(this.crypto, dataKey, this.envelope)
    this.restoredDraft = plaintext && (JSON.parse(this.crypto.decodeUtf8(plaintext)) as EditorDraft)
    this.envelope = null
  }
}
