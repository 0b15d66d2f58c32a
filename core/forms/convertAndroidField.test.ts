import { describe, expect, it } from "vitest"

import { classifyFormFields } from "./classifyFormFields"
import { convertAndroidField } from "./convertAndroidField"

function classifyView(view) {
  return classifyFormFields([convertAndroidField({ visible: true, inputType: 0x1, ...view })])[0]
}

describe("an Android view", () => {
  it.each([
    ["the username hint", { autofillHints: ["username"] }, "username"],
    ["the email hint", { autofillHints: ["emailAddress"] }, "username"],
    ["the password hint", { autofillHints: ["password"] }, "password"],
    ["the new password hint", { autofillHints: ["newPassword"] }, "newPassword"],
    ["a masked OTP hint", { autofillHints: ["2faAppOTPCode"], inputType: 0x12 }, "oneTimeCode"],
    ["a masked card hint", { autofillHints: ["creditCardSecurityCode"], inputType: 0x12 }, null],
    ["the web email variation", { inputType: 0xd1 }, "username"],
    ["the password variation and a flag", { inputType: 0x80081 }, "password"],
    ["a visible password variation", { inputType: 0x91, hint: "Passwort" }, "password"],
    ["that variation on a username", { inputType: 0x91, idEntry: "et_user_name" }, "username"],
    ["a search id", { idEntry: "search_src_text", hint: "Name or email" }, null],
    ["HTML attributes", { inputType: 0, htmlAttributes: { type: "password" } }, "password"],
    ["null properties", { autofillHints: null, idEntry: null, htmlAttributes: null }, null],
  ])("with %s, %j, has the role %s", (_description, view, expectedRole) => {
    expect(classifyView(view)).toBe(expectedRole)
  })
})
