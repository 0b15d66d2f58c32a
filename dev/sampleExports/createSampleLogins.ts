import { createLogin } from "@core/vault/items"
import type { Login, TotpSecret } from "@core/vault/model"

export const SAMPLE_TIME = "2026-01-01T00:00:00.000Z"

export function createSampleTotp({ title, username }: Login): TotpSecret {
  const secret = "JBSWY3DPEHPK3PXP"
  return { secret, algorithm: "SHA1", digits: 6, period: 30, issuer: title, label: username }
}

/** Every fifth login has notes, every tenth a TOTP secret and every fiftieth a non-Latin title. */
export function createSampleLogins(loginCount: number): Login[] {
  return Array.from({ length: loginCount }, (_value, index) => {
    const login = createLogin({
      id: `login-${index}`,
      title: index % 50 === 0 ? `銀行 ${index}` : `Site ${index}`,
      createdAt: SAMPLE_TIME,
      username: `user${index % 50}@mail.example`,
      password: `Pw,"${index}"<&>;x9Lq2vTm`,
      websites: [`site-${index}.example`],
      notes: index % 5 === 0 ? "First line\nSecond line" : "",
    })
    return index % 10 === 0 ? { ...login, totp: createSampleTotp(login) } : login
  })
}
