import Papa from "papaparse"
import { describe, expect, it } from "vitest"

import { importFile, readFile } from "@test/importers/importFile"

const SECRET = "JBSWY3DPEHPK3PXP"
const BITWARDEN_HEADER =
  "folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp"
const CHROME_HEADER = "name,url,username,password,note"
const KEEPASS_HEADER = "Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created"
const LASTPASS_HEADER = "url,username,password,totp,extra,name,grouping,fav"
const NORDPASS_HEADER =
  "name,url,additional_urls,username,password,note,cardholdername,type,custom_fields"
const PROTON_HEADER = "type,name,url,email,username,password,note,totp,createTime,modifyTime,vault"

function importRows(header, ...rows) {
  return importFile(`${header}\n${rows.join("\n")}`)
}

it.each([
  ["chromeCsv", CHROME_HEADER, "a.example,https://www.a.example/login,ann,pw,"],
  ["appleCsv", "Title,URL,Username,Password,Notes,OTPAuth", "a.example (ann),a.example,ann,pw,,"],
  [
    "firefoxCsv",
    "url,username,password,httpRealm,formActionOrigin,guid",
    "a.example,ann,pw,,x,{1}",
  ],
  ["bitwardenCsv", BITWARDEN_HEADER, ",,login,a.example,,,0,a.example,ann,pw,"],
  [
    "onePasswordCsv",
    "Title,Url,Username,Password,Favorite,Archived",
    ",a.example,ann,pw,false,false",
  ],
  ["lastPassCsv", LASTPASS_HEADER, "https://a.example,ann,pw,,,a.example,,0"],
  ["dashlane", "username,username2,title,password,note,url", "ann,,a.example,pw,,a.example"],
  ["nordPassCsv", NORDPASS_HEADER, "a.example,a.example,,ann,pw,,,password,"],
  ["protonPassCsv", PROTON_HEADER, "login,a.example,a.example,ann,,pw,,,1,1,Personal"],
  ["keepassXcCsv", KEEPASS_HEADER, "Root,a.example,ann,pw,a.example,,,0,,"],
  ["genericCsv", "Website,Login,Password", "a.example,ann,pw"],
])("detects and reads %s", async (format, header, row) => {
  const login = { title: "a.example", username: "ann", password: "pw", websites: ["a.example"] }

  expect(await importRows(header, row)).toMatchObject({
    format,
    items: [{ ...login, notes: "" }],
    warnings: [],
  })
})

describe("a file that a spreadsheet saved again", () => {
  const header = CHROME_HEADER.split(",")
  const rows = [
    ["Mail", "https://mail.example", "ann", ' a,b;"c"\t', "One\n\nTwo"],
    ["Bänk 日本", "https://bank.example", "bob", "0012", ""],
  ]
  const writeCsv = (table, options = {}) => Papa.unparse(table, { newline: "\n", ...options })
  const cleanText = writeCsv([header, ...rows])

  async function summarizeImport(text) {
    const { format, items, warnings, skipped } = await importFile(text)
    return { format, warnings, skipped, items: items.map(({ id, ...fields }) => fields) }
  }

  it("keeps a password exactly as it is", async () => {
    expect((await importFile(cleanText)).items).toMatchObject([
      { password: ' a,b;"c"\t' },
      { password: "0012" },
    ])
  })

  it.each([
    ["semicolons", writeCsv([header, ...rows], { delimiter: ";" })],
    ["a space after each comma", writeCsv([header, ...rows], { delimiter: ", " })],
    [
      "a space before each unquoted cell",
      writeCsv([header, ...rows], { delimiter: ", " }).replaceAll(', "', ',"'),
    ],
    ["spaces in the header only", `${header.join(", ")}\n${writeCsv(rows)}`],
    ["tabs", writeCsv([header, ...rows], { delimiter: "\t" })],
    ["a byte order mark", `\uFEFF${writeCsv([header, ...rows], { quotes: true })}`],
    ["CRLF", cleanText.replaceAll("\n", "\r\n")],
    ["CR CR LF", cleanText.replaceAll("\n", "\r\r\n")],
    ["another header case", writeCsv([header.map((name) => name.toUpperCase()), ...rows])],
    ["empty rows", writeCsv([[], header, ["", "", "", "", ""], rows[0], [], rows[1], []])],
    ["a title row", `My passwords, January\n\n${cleanText}`],
    ["a repeated header", writeCsv([header, rows[0], header, rows[1]])],
    ["no trailing empty cell", writeCsv([header, rows[0], rows[1].slice(0, -1)])],
    ["another column order", writeCsv([header, ...rows].map((row) => row.toReversed()))],
  ])("gives the clean file's result with %s", async (_name, text) => {
    expect(await summarizeImport(text)).toEqual(await summarizeImport(cleanText))
  })
})

it("keeps a leading space when the header has none", async () => {
  const { items } = await importRows("name,password", "Mail, pw")

  expect(items).toMatchObject([{ password: " pw" }])
})

it("keeps the text of an unknown column in the notes", async () => {
  const { items } = await importRows(`${CHROME_HEADER},Support PIN`, "Mail,,ann,pw,Hello,1234")

  expect(items).toMatchObject([{ notes: "Hello\n\nSupport pin: 1234" }])
})

it("keeps the cells beyond the header in the notes, with a warning", async () => {
  expect(await importRows(CHROME_HEADER, "Mail,,ann,p,w,extra")).toMatchObject({
    items: [{ notes: "w\n\nextra" }],
    warnings: ["Mail: columnMismatch"],
  })
})

it("warns about a row that ends before its password", async () => {
  const { warnings } = await importRows(CHROME_HEADER, "Mail,mail.example,an")

  expect(warnings).toEqual(["Mail: columnMismatch"])
})

it("refuses an unbalanced quote and names its line", async () => {
  const text = `${CHROME_HEADER}\nA,,ann,pw,\nB,,bob,"pw,\nC,,cy,pw,`

  expect(await readFile(text)).toEqual({
    kind: "refused",
    reason: "malformedQuotes",
    lineNumber: 3,
  })
})

it("does not take a domain in a Chrome query string for a second website", async () => {
  const { items } = await importRows(CHROME_HEADER, 'A,"https://a.example/?to=1,b.example",ann,pw,')

  expect(items).toMatchObject([{ websites: ["a.example"] }])
})

it("reads Bitwarden's address list, fields, folder, favorite flag and secret", async () => {
  const row = `Work,1,login,A,,PIN: 12,0,"https://a.example,b.example",ann,pw,${SECRET}`

  expect((await importRows(BITWARDEN_HEADER, row)).items).toMatchObject([
    {
      websites: ["a.example", "b.example"],
      notes: "Folder: Work\nPIN: 12",
      favorite: true,
      totp: { secret: SECRET },
    },
  ])
})

it("reads a standalone Locker code from its notes", async () => {
  const { items } = await importRows(
    BITWARDEN_HEADER,
    `,,totp,A,otpauth://totp/A?secret=${SECRET},,0,,,,`
  )

  expect(items).toMatchObject([{ type: "login", notes: "", totp: { secret: SECRET } }])
})

it("turns the JSON of a Locker card into a note", async () => {
  expect(
    await importRows(BITWARDEN_HEADER, ',,card,Visa,"{""cardholderName"":""Ann""}",,0,,,,')
  ).toMatchObject({
    items: [{ type: "note", body: "Cardholder name: Ann" }],
    warnings: ["Visa: savedAsNote"],
  })
})

it("reads LastPass's reserved note address as a note", async () => {
  expect(await importRows(LASTPASS_HEADER, "http://sn,,,,Text,Memo,,0")).toMatchObject({
    items: [{ type: "note", title: "Memo", body: "Text" }],
    skipped: [],
  })
})

it("skips a row with LastPass's reserved folder address", async () => {
  const contents = await importRows(LASTPASS_HEADER, "http://group,,,,,,Work,0")

  expect(contents).toMatchObject({ items: [], skipped: ["Work: folder"] })
})

it("reads NordPass's JSON cells", async () => {
  const row =
    'A,a.example,"[""b.example""]",ann,pw,,,password,"[{""label"":""PIN"",""value"":""1""}]"'

  expect((await importRows(NORDPASS_HEADER, row)).items).toMatchObject([
    { websites: ["a.example", "b.example"], notes: "PIN: 1" },
  ])
})

it("keeps the email of a Proton Pass login that also has a username", async () => {
  const { items } = await importRows(PROTON_HEADER, "login,A,,ann@a.example,ann,pw,,,,,")

  expect(items).toMatchObject([{ username: "ann", notes: "Email: ann@a.example" }])
})

it("skips KeePassXC's recycle bin", async () => {
  const contents = await importRows(KEEPASS_HEADER, "Root/Recycle Bin/Old,Forum,ann,pw,,,,0,,")

  expect(contents).toMatchObject({ items: [], skipped: ["Forum: trashed"] })
})

it("keeps a login's own category from the type column in its notes", async () => {
  const { items } = await importFile("type,hostname,password\nBanking,bank.example,pw")

  expect(items).toMatchObject([{ title: "bank.example", password: "pw", notes: "Type: Banking" }])
})
