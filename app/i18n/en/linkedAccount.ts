export const linkedAccount = {
  title: "Linked account",
  link: {
    message: "A free, optional account for sites that offer “Sign in with Fernkey”.",
    handle: "Handle",
    handlePlaceholder: "your.name",
    handleHint: "Shown to the sites you sign in to.",
    handleInvalid:
      "Use {{min}} to {{max}} letters or digits, with single dots, hyphens or underscores between them.",
    submit: "Link account",
    done: "Account linked.",
    signInTitle: "Sign in without a password",
    signInMessage: "Approve from this phone, or use the account’s passkey.",
    privacyTitle: "No email or phone number",
    privacyMessage: "Only your handle, a public key and recent approvals are stored.",
    vaultTitle: "Your vault stays here",
    vaultMessage: "It is never uploaded, and works without an account.",
  },
  linkedAt: "Linked {{time}}",
  backupHint: "Its passkey is in your vault, so a backup restores this account on a new phone.",
  approvals: {
    title: "Recent approvals",
    emptyTitle: "No approvals yet",
    emptyMessage: "Choose “Sign in with Fernkey” on a site, then scan its code.",
    scan: "Scan a code",
    qrCode: "{{requester}}\nApproved {{time}} on {{device}}",
    passkey: "{{requester}}\nPasskey used {{time}}",
    unknownDevice: "a phone",
  },
  unlink: {
    action: "Unlink account",
    title: "Unlink {{handle}}?",
    message:
      "This deletes the account, its passkey and its approvals for good. You won’t be able to sign in to sites with it again. Your vault is not affected.",
    confirm: "Unlink",
    prompt: "Unlink your account",
    done: "Account unlinked.",
  },
}
