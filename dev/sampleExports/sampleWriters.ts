// Writes logins as each app exports them, for tests and benchmarks of the importers.

import { zipSync } from "fflate"
import Papa from "papaparse"

import { exportItems } from "@core/exporters/exportItems"
import type { ImportFormat } from "@core/importers/Importer"
import { formatTotpUri } from "@core/totp/formatOtpUri"
import type { Login } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"

import { createSampleTotp, SAMPLE_TIME } from "./createSampleLogins"

type SampleWriter = (logins: Login[]) => Uint8Array

const exportOptions = { crypto: nodeCrypto, now: SAMPLE_TIME }

export const PASSWORD_WRITERS = {
  chromeCsv: (logins) => writeCsv("name,url,username,password,note", logins),
  dashlane: (logins) =>
    zipSync({ "credentials.csv": writeCsv("title,url,username,password,note,username2", logins) }),
  bitwardenJson: (logins) => exportItems(logins, { ...exportOptions, format: "bitwarden" }).bytes,
  cxf: (logins) => exportItems(logins, { ...exportOptions, format: "cxf" }).bytes,
  onePassword1pux: write1pux,
  protonPassJson: writeProtonPass,
  keepassXml: writeKeepassXml,
} satisfies Partial<Record<ImportFormat, SampleWriter>>

/** These give every login a TOTP secret, and write no password. */
export const AUTHENTICATOR_WRITERS = {
  aegis: writeAegis,
  twoFas: writeTwoFas,
  otpUriList: (logins) =>
    nodeCrypto.encodeUtf8(logins.map(createSampleTotp).map(formatTotpUri).join("\n")),
} satisfies Partial<Record<ImportFormat, SampleWriter>>

export const SAMPLE_WRITERS = { ...PASSWORD_WRITERS, ...AUTHENTICATOR_WRITERS }

function encodeJson(value: object): Uint8Array {
  return nodeCrypto.encodeUtf8(JSON.stringify(value))
}

function getUrl({ websites }: Login): string {
  return `https://${websites[0]}/login`
}

function getOtpUri({ totp }: Login): string {
  return totp ? formatTotpUri(totp) : ""
}

function writeCsv(header: string, logins: Login[]): Uint8Array {
  const rows = logins.map((login) => [
    login.title,
    getUrl(login),
    login.username,
    login.password,
    login.notes,
  ])
  return nodeCrypto.encodeUtf8(`${header}\r\n${Papa.unparse(rows)}`)
}

function write1pux(logins: Login[]): Uint8Array {
  const items = logins.map((login) => ({
    categoryUuid: "001",
    createdAt: Date.parse(login.createdAt) / 1000,
    overview: { title: login.title, url: getUrl(login), urls: [{ url: getUrl(login) }] },
    details: {
      loginFields: [
        { designation: "username", value: login.username },
        { designation: "password", value: login.password },
      ],
      notesPlain: login.notes,
      sections: [{ fields: [{ value: { totp: getOtpUri(login) } }] }],
    },
  }))
  return zipSync({ "export.data": encodeJson({ accounts: [{ vaults: [{ items }] }] }) })
}

function writeProtonPass(logins: Login[]): Uint8Array {
  const items = logins.map((login) => ({
    state: 1,
    createTime: Date.parse(login.createdAt) / 1000,
    data: {
      type: "login",
      metadata: { name: login.title, note: login.notes },
      content: {
        itemEmail: login.username,
        password: login.password,
        urls: [getUrl(login)],
        totpUri: getOtpUri(login),
      },
    },
  }))
  return zipSync({ "Proton Pass/data.json": encodeJson({ vaults: { a: { items } } }) })
}

function writeKeepassXml(logins: Login[]): Uint8Array {
  const entries = logins.map((login) => {
    const strings = Object.entries({
      Title: login.title,
      UserName: login.username,
      Password: login.password,
      URL: getUrl(login),
      Notes: login.notes,
      otp: getOtpUri(login),
    }).map(([key, text]) => {
      const value = text.replace(/&/g, "&amp;").replace(/</g, "&lt;")
      return `<String><Key>${key}</Key><Value>${value}</Value></String>`
    })
    return `<Entry>${strings.join("\n")}</Entry>`
  })
  return nodeCrypto.encodeUtf8(
    `<KeePassFile><Root><Group>${entries.join("\n")}</Group></Root></KeePassFile>`
  )
}

function writeAegis(logins: Login[]): Uint8Array {
  const entries = logins
    .map(createSampleTotp)
    .map(({ issuer, label, secret }) => ({ type: "totp", issuer, name: label, info: { secret } }))
  return encodeJson({ version: 1, header: {}, db: { entries } })
}

function writeTwoFas(logins: Login[]): Uint8Array {
  const services = logins
    .map(createSampleTotp)
    .map(({ issuer, label, secret }) => ({ name: issuer, secret, otp: { account: label } }))
  return encodeJson({ schemaVersion: 4, services })
}
