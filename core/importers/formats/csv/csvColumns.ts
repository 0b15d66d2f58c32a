// The column names of every supported app, as `normalizeName` returns them. A column that is not
// listed keeps its text in the notes.
const COLUMN_NAMES = {
  title: ["name", "title", "itemname"],
  username: ["username", "loginusername", "login", "user"],
  email: ["email"],
  password: ["password", "loginpassword"],
  url: ["url", "urls", "uri", "loginuri", "website", "hostname", "additionalurls"],
  autofillUrls: ["autofillurls"],
  otp: ["totp", "logintotp", "otp", "otpauth", "otpurl", "otpsecret", "onetimepassword"],
  notes: ["note", "notes", "extra", "notesplain"],
  customFields: ["fields", "customfields"],
  folder: ["folder", "grouping", "group", "category", "collections"],
  vault: ["vault"],
  favorite: ["favorite", "fav"],
  archived: ["archived"],
  type: ["type"],
  createdAt: ["created", "createddate", "createtime", "timecreated"],
  updatedAt: ["lastmodified", "modifieddate", "modifytime", "timepasswordchanged"],
  lastUsedAt: ["timelastused"],
  // The other app's own ids and settings.
  ignored: ["autosubmit", "formactionorigin", "guid", "icon", "reprompt", "scope", "uuid"],
}

export type ColumnRole = keyof typeof COLUMN_NAMES | "custom"

const ROLES_BY_NAME = new Map(
  Object.entries(COLUMN_NAMES).flatMap(([role, names]) =>
    names.map((name) => [name, role as ColumnRole])
  )
)

export function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, "")
}

export function getColumnRole(normalizedName: string): ColumnRole {
  return ROLES_BY_NAME.get(normalizedName) ?? "custom"
}
