import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { classifyFormFields } from "./classifyFormFields"

const PASSWORD_INPUT = { type: "password" }

function classifyInputs(...inputs) {
  return classifyFormFields(
    inputs.map((input) => ({ formIndex: 0, visible: true, type: "text", ...input }))
  )
}

describe("usernames", () => {
  it.each([
    { autocomplete: "section-a username webauthn" },
    { type: "search", autocomplete: "username" },
    { type: "email" },
    { name: "ctl01$txtUserName" },
    { placeholder: "you@post.example" },
    { type: "tel", id: "signin-phone" },
    { id: "accountField" },
    { name: "user", id: "q" },
    { label: "Customer number" },
    { label: "Gebruikersnaam" },
    { label: "Nombre de usuario" },
    { ariaLabel: "Электронная почта" },
    { placeholder: "请输入账号" },
  ])("recognises %j without a password beside it", (input) => {
    expect(classifyInputs(input)).toEqual(["username"])
  })

  it("takes the only field before a password, whatever its name", () => {
    expect(classifyInputs({ label: "Company code" }, PASSWORD_INPUT)).toEqual([
      "username",
      "password",
    ])
  })

  it("passes over an optional field between an unnamed field and the password", () => {
    const roles = classifyInputs({ name: "f1" }, { label: "Branch (optional)" }, PASSWORD_INPUT)

    expect(roles).toEqual(["username", null, "password"])
  })

  it("prefers a username to an email address", () => {
    const roles = classifyInputs({ label: "Username" }, { type: "email" }, PASSWORD_INPUT)

    expect(roles).toEqual(["username", null, "password"])
  })

  it("prefers the email type to a name that mentions email", () => {
    const roles = classifyInputs({ type: "email" }, { name: "emailForm.title" }, PASSWORD_INPUT)

    expect(roles).toEqual(["username", null, "password"])
  })

  it("prefers an email address to its confirmation", () => {
    const roles = classifyInputs({ label: "Email" }, { label: "Repeat email" })

    expect(roles).toEqual(["username", null])
  })

  it("takes the first of two email fields on a step without a password", () => {
    expect(classifyInputs({ label: "Email" }, { label: "Backup email" })).toEqual([
      "username",
      null,
    ])
  })

  it("trusts a label over an identifier", () => {
    const roles = classifyInputs({ label: "Your name", name: "user[name]" }, { name: "user[mail]" })

    expect(roles).toEqual([null, "username"])
  })

  it("finds a username for each of two logins in one form", () => {
    const roles = classifyInputs({ name: "a" }, PASSWORD_INPUT, { name: "b" }, PASSWORD_INPUT)

    expect(roles).toEqual(["username", "password", "username", "password"])
  })

  it("ignores another form's email field on a page with a complete login", () => {
    const roles = classifyInputs({ name: "a" }, PASSWORD_INPUT, { formIndex: 1, type: "email" })

    expect(roles).toEqual(["username", "password", null])
  })

  it("does not pair a password with an unnamed field of another form", () => {
    expect(classifyInputs({ formIndex: 1 }, PASSWORD_INPUT)).toEqual([null, "password"])
  })
})

describe("passwords", () => {
  it.each([
    [{ type: "text", label: "Mot de passe" }, "password"],
    [{ type: "password", autocomplete: "new-password" }, "newPassword"],
    [{ type: "password", label: "Password", id: "x7c2fa" }, "password"],
    [{ type: "password", label: "Neues Passwort" }, "newPassword"],
    [{ type: "password", autocomplete: "new-password", id: "signInSecret" }, "password"],
  ])("classifies %j as %s", (input, expectedRole) => {
    expect(classifyInputs(input)).toEqual([expectedRole])
  })

  it("ignores the help text after a label's first sentence", () => {
    const label = "Your password. We will ask for a verification code"

    expect(classifyInputs({ type: "password", label })).toEqual(["password"])
  })

  it("reads two adjacent fields as a new password and its confirmation", () => {
    expect(classifyInputs(PASSWORD_INPUT, PASSWORD_INPUT)).toEqual(["newPassword", "newPassword"])
  })

  it("reads three adjacent fields as a password change", () => {
    const roles = classifyInputs(PASSWORD_INPUT, PASSWORD_INPUT, PASSWORD_INPUT)

    expect(roles).toEqual(["password", "newPassword", "newPassword"])
  })
})

describe("one-time codes", () => {
  it.each([
    { autocomplete: "one-time-code" },
    { type: "password", label: "One-time password" },
    { type: "number", name: "totpPin" },
    { label: "Security code", maxLength: 6 },
    { label: "Código de verificación" },
  ])("recognises %j", (input) => {
    expect(classifyInputs(input)).toEqual(["oneTimeCode"])
  })
})

describe("other fields", () => {
  it.each([
    { type: "email", visible: false },
    { type: "hidden", name: "username" },
    { type: "checkbox", label: "Remember my username" },
    { type: "search" },
    { placeholder: "Rechercher un utilisateur" },
    { id: "loginCaptcha" },
    { autocomplete: "cc-number" },
    { type: "password", name: "cardCvc" },
    { type: "password", label: "Security code", maxLength: 4 },
    { type: "password", label: "Secret answer" },
    { type: "password", name: "answer2" },
    { type: "password", maxLength: 1 },
  ])("gives %j no role, even before a password", (input) => {
    expect(classifyInputs(input, PASSWORD_INPUT)).toEqual([null, "password"])
  })

  it("gives a newsletter's email field no role", () => {
    expect(classifyInputs({ type: "email", id: "footer-newsletter" })).toEqual([null])
  })

  it("returns one role a field for arbitrary and oversized attributes", () => {
    const text = fc.oneof(fc.string({ unit: "binary" }), fc.constant("userName ".repeat(100_000)))
    const type = fc.oneof(fc.constantFrom("text", "password"), fc.string())
    const inputs = fc.array(fc.record({ type, name: text, label: text, autocomplete: text }))

    fc.assert(
      fc.property(inputs, (page) => classifyInputs(...page).length === page.length),
      { seed: 1 }
    )
  })
})
