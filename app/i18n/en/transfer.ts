export const transfer = {
  import: {
    title: "Import from another app",
    message: "Export your data there, then choose that file here. It’s read on this phone only.",
    chooseFile: "Choose file",
    chooseAnother: "Choose another file",
    passwordManagers: "How to export passwords",
    authenticators: "How to export 2FA codes",
    hintTitle: "Export from {{name}}",
    noPasskeys:
      "Passkeys aren’t in this file. Keep them in {{name}} until you’ve made new ones with Fernkey.",
    reading: "Reading your file",
    protectedFile: "Protected by the app that exported it",
    openFile: "Open file",
    wrongPassphrase: "Wrong passphrase or damaged file",
    previewTitle_one: "{{count}} new item",
    previewTitle_other: "{{count, number}} new items",
    previewMessage: "Nothing in your vault is changed or removed.",
    action_one: "Import {{count}} item",
    action_other: "Import {{count, number}} items",
    nothingNewTitle: "Nothing new to import",
    nothingNewMessage: "Your vault wasn’t changed.",
    doneTitle_one: "{{count}} item imported",
    doneTitle_other: "{{count, number}} items imported",
    deleteTitle: "Now delete the export file",
    deleteMessage:
      "“{{name}}” isn’t encrypted, so anyone who finds it can read your secrets. Delete every copy, also from the trash.",
  },
  source: {
    chrome: {
      name: "Chrome",
      steps: [
        "Open Google Password Manager, in Chrome or in your phone’s settings.",
        "Go to Settings and choose Export passwords.",
        "Save the CSV file. Exports from Edge and Brave work too.",
      ],
    },
    apple: {
      name: "Apple Passwords",
      steps: [
        "On an iPhone with iOS 18.2 or later, open Settings, Apps, Safari and choose Export.",
        "Select only Passwords and save the ZIP file.",
        "On a Mac, use File, Export All Passwords in the Passwords app instead.",
      ],
    },
    bitwarden: {
      name: "Bitwarden",
      steps: [
        "Open Settings, Vault, Export vault.",
        "Choose .json, which includes your passkeys.",
        "If you encrypt it, choose Password protected, not Account restricted.",
      ],
    },
    onePassword: {
      name: "1Password",
      steps: [
        "In the desktop app, choose File, Export.",
        "Choose 1PUX, which holds more than CSV.",
        "Copy the file to this phone.",
      ],
    },
    lastPass: {
      name: "LastPass",
      steps: [
        "Open your vault in a browser and choose Advanced Options, Export.",
        "Confirm the email from LastPass, then export again.",
        "Copy the CSV file to this phone.",
      ],
    },
    protonPass: {
      name: "Proton Pass",
      steps: [
        "In the web app or extension, open Settings, Export.",
        "Choose ZIP without PGP, which includes your passkeys.",
        "Copy the file to this phone.",
      ],
    },
    dashlane: {
      name: "Dashlane",
      steps: [
        "In the web app, open Settings, Export data.",
        "Choose CSV, not DASH.",
        "Copy the ZIP file to this phone.",
      ],
    },
    firefox: {
      name: "Firefox",
      steps: [
        "On a computer, open Passwords from the Firefox menu.",
        "Open that page’s menu and choose Export Passwords.",
        "Copy the CSV file to this phone.",
      ],
    },
    keepass: {
      name: "KeePass or KeePassXC",
      steps: [
        "Open your database on a computer and choose Export.",
        "Choose XML, which includes your passkeys and old passwords.",
        "Copy the file to this phone.",
      ],
    },
    nordPass: {
      name: "NordPass",
      steps: [
        "Open Settings and choose Export items.",
        "Confirm with your master password.",
        "Copy the CSV file to this phone.",
      ],
    },
    locker: {
      name: "Locker",
      steps: [
        "Open Menu, Settings, Export.",
        "Choose JSON, which includes your passkeys.",
        "Save the file on this phone.",
      ],
    },
    googleAuthenticator: {
      name: "Google Authenticator",
      steps: [
        "Open the menu and choose Transfer accounts or Transfer codes, then Export.",
        "If the QR codes are on this phone, photograph them with another device.",
        "Scan them with the scanner in Fernkey, then delete any photos. You need no file.",
      ],
    },
    aegis: {
      name: "Aegis",
      steps: [
        "Open Settings, Import & Export, Export.",
        "Choose the Aegis format and leave encryption on.",
        "Save the JSON file on this phone.",
      ],
    },
    twoFas: {
      name: "2FAS",
      steps: [
        "Open Settings, 2FAS Backup, Export to file.",
        "Set a password for the file.",
        "Save the .2fas file on this phone.",
      ],
    },
    ente: {
      name: "Ente Auth",
      steps: [
        "Open Settings, Data, Export codes.",
        "Choose Plain text.",
        "Save the file on this phone.",
      ],
    },
  },
  format: {
    aegis: "Aegis export",
    appleCsv: "Apple Passwords CSV",
    bitwardenCsv: "Bitwarden or Locker CSV",
    bitwardenJson: "Bitwarden or Locker JSON",
    chromeCsv: "Chrome CSV",
    cxf: "Credential Exchange (CXF)",
    dashlane: "Dashlane export",
    firefoxCsv: "Firefox CSV",
    genericCsv: "CSV file",
    keepassXcCsv: "KeePassXC CSV",
    keepassXml: "KeePass XML",
    lastPassCsv: "LastPass CSV",
    nordPassCsv: "NordPass CSV",
    onePassword1pux: "1Password 1PUX",
    onePasswordCsv: "1Password CSV",
    otpUriList: "List of 2FA codes",
    protonPassCsv: "Proton Pass CSV",
    protonPassJson: "Proton Pass export",
    twoFas: "2FAS backup",
  },
  section: {
    warnings: "Worth checking · {{total, number}}",
    skipped: "Left out · {{total, number}}",
    new: "Ready to import · {{total, number}}",
    imported: "Imported in full · {{total, number}}",
    duplicates: "Duplicates · {{total, number}}",
  },
  warning: {
    attachmentSkipped: "Attachments can’t be imported: {{name}}",
    backupIneligible: "This passkey was made for one device, so iOS won’t sign in with it.",
    columnMismatch: "Its row doesn’t fit the file’s columns. Check each field.",
    extraCodeInNotes: "It has several 2FA secrets. The extra ones are in its notes.",
    longTextInNotes: "A field was too long, so its text is in the notes.",
    notesContinued: "Its notes are very long and continue in numbered notes.",
    passkeyDataSkipped:
      "This passkey signs in, but extra data that the site stored in it is left out. Keep the old copy.",
    savedAsNote: "Kept as a note, with all its fields.",
    signCounter:
      "This passkey counts its sign-ins. The site may refuse it if you also use the old copy.",
    unsupportedCodeInNotes: "Fernkey can’t make this 2FA code. Its secret is in the notes.",
    websiteInNotes: "An address isn’t a website or an app, so it’s in the notes.",
  },
  skipReason: {
    alreadyInVault: "Already in your vault",
    empty: "It has nothing in it",
    folder: "A folder. Its name is in the notes of its items.",
    invalidPasskey: "Its passkey is damaged, or of a kind that Fernkey can’t use",
    repeatedInFile: "In the file more than once",
    trashed: "In the other app’s trash",
    unreadableLine: "Not a 2FA code",
    unsupportedFile: "Fernkey doesn’t store files",
  },
  refusal: {
    bitwardenAccountRestricted: {
      title: "Only Bitwarden can open this file",
      message:
        "It’s an account restricted export. Export again as plain or password protected .json.",
    },
    bitwardenArgon2: {
      title: "This file is protected with Argon2",
      message: "Fernkey can’t open that. Export from Bitwarden again and choose plain .json.",
    },
    damaged: {
      title: "This file is damaged",
      message: "Part of it is missing or changed. Export it again, or try another format.",
    },
    emptyFile: {
      title: "This file has no items",
      message: "Check that you exported the right vault and that the download finished.",
    },
    enteEncrypted: {
      title: "This file is protected with Argon2",
      message: "Fernkey can’t open that. Export from Ente Auth again and choose Plain text.",
    },
    fernkeyBackup: {
      title: "That’s a Fernkey backup",
      message: "Choose it under “Import a backup”, where you can enter its passphrase.",
    },
    invalidJson: {
      title: "This file isn’t valid JSON",
      message: "It may be cut off or edited by hand. Export it again, or try another format.",
    },
    keepassCsv: {
      title: "Export as XML instead",
      message:
        "This KeePass CSV leaves out fields and can change passwords. In KeePass, choose Export, then KeePass XML (2.x).",
    },
    keepassDatabase: {
      title: "That’s a KeePass database",
      message: "Fernkey can’t open KDBX files. In KeePass or KeePassXC, choose Export, then XML.",
    },
    malformedQuotes: {
      title: "Line {{lineNumber}} has a stray quote",
      message:
        "The rows after it could get mixed up, so nothing was imported. Fix that line or export again.",
    },
    newerVersion: {
      title: "This export is too new",
      message: "Update Fernkey, or export in another format.",
    },
    notUtf8: {
      title: "This file isn’t UTF-8 text",
      message:
        "Reading it could change your passwords. Choose the original export, or save it as “CSV UTF-8” in your spreadsheet.",
    },
    protonPassPgp: {
      title: "This file is encrypted with PGP",
      message: "Fernkey can’t open that. Export from Proton Pass again and choose ZIP.",
    },
    tooLarge: {
      title: "That file is too large",
      message:
        "The limit is {{megabytes}} MB, also once unzipped. Export without attachments, or in parts.",
    },
    tooManyItems: {
      title: "That file has too many items",
      message: "The limit is {{itemCount, number}} at a time. Export it in parts.",
    },
    unknownFormat: {
      title: "Fernkey doesn’t know this file",
      message:
        "Most apps can export a CSV file. Its first row needs column names such as name, url, username and password.",
    },
    unreadable: {
      title: "Couldn’t read that file",
      message: "If it’s in cloud storage, download it to this phone first.",
    },
  },
  export: {
    title: "Move to another app",
    message: "Take your logins, passkeys, 2FA secrets and notes with you.",
    formats: "Format",
    bitwarden: {
      name: "Bitwarden JSON",
      hint: "Most password managers can import it",
      incompatible: "Bitwarden can’t sign in with these passkeys",
      incompatibleReason: "It doesn’t support their kind of key (Ed25519).",
    },
    cxf: {
      name: "Credential Exchange (CXF)",
      hint: "The FIDO standard for moving passkeys",
      incompatible: "These passkeys are left out",
      incompatibleReason: "This format doesn’t allow passkeys that count their sign-ins.",
    },
    warningTitle: "This file is not encrypted",
    warning:
      "Anyone who gets it can read your passwords and use your passkeys. To keep a safe copy, export a backup instead.",
    action: "Export unencrypted file",
    prompt: "Export your vault unencrypted",
    failed: "Couldn’t save the file. Check your free storage or pick another folder.",
    emptyTitle: "Nothing to move yet",
    emptyMessage: "Once your vault has items, you can take them to another app from here.",
    doneTitle: "Export saved",
    doneMessage: "Now import it in the other app.",
    deleteTitle: "Then delete the file",
    deleteMessage: "It isn’t encrypted. Delete every copy, also from the trash.",
  },
}
