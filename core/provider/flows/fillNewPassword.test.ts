import { describe, expect, it } from "vitest"

import { readStoredItems } from "@test/createPhone"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import { buildNewPasswordRequest, buildSaveRequest, buildShopLogin } from "@test/provider/requests"

const login = buildShopLogin()
const { username } = login

describe("generating a password", () => {
  const signUpRequest = buildNewPasswordRequest("username", "new-password", "new-password")

  it("fills both password fields with the stored password", async () => {
    const phone = await createProviderPhone({})

    const { response } = await phone.openSheet(signUpRequest, "save")

    const [{ password }] = await readStoredItems(phone)
    expect(password).toHaveLength(20)
    expect(response.values).toEqual([
      { fieldIndex: 1, value: password },
      { fieldIndex: 2, value: password },
    ])
  })

  it("fills nothing when the password cannot be stored", async () => {
    const phone = await createProviderPhone({})
    phone.device.set({ isDiskFull: true })

    const { view, response } = await phone.openSheet(signUpRequest, "save")

    expect(response).toBeUndefined()
    expect(view.notice.text).toContain("Couldn’t save")
  })

  it("completes the login with the username that is submitted afterwards", async () => {
    const phone = await createProviderPhone({})
    const { response } = await phone.openSheet(signUpRequest, "save")
    const password = response.values[0].value

    await phone.openSheet(buildSaveRequest({ username, "new-password": password }))

    expect(await readStoredItems(phone)).toMatchObject([{ username, password }])
  })

  it("fills the old and the new password on a change-password form", async () => {
    const phone = await createProviderPhone({ items: [login] })

    const { response } = await phone.openSheet(
      buildNewPasswordRequest("current-password", "new-password"),
      login.id,
      "update"
    )

    const [{ password, history }] = await readStoredItems(phone)
    expect(response.values.map(({ value }) => value)).toEqual([login.password, password])
    expect(history).toMatchObject([{ password: login.password }])
  })

  it("leaves the current password alone on a second attempt to change it", async () => {
    const phone = await createProviderPhone({ items: [login] })
    const request = buildNewPasswordRequest("current-password", "new-password")
    await phone.openSheet(request, login.id, "update")

    const { response } = await phone.openSheet(request, login.id, "update")

    expect(response.values.map(({ fieldIndex }) => fieldIndex)).toEqual([1])
  })

  it("updates the existing login on a password reset form", async () => {
    const phone = await createProviderPhone({ items: [login] })
    const request = buildNewPasswordRequest("new-password", "new-password")

    const { response } = await phone.openSheet(request, login.id, "update")

    expect(await readStoredItems(phone)).toMatchObject([
      { username, password: response.values[0].value },
    ])
  })

  it.each([16, 6])("stores a password that fits a field of %i characters", async (maxLength) => {
    const phone = await createProviderPhone({})
    const fields = signUpRequest.fields.map((field) => ({ ...field, maxLength }))

    await phone.openSheet({ ...signUpRequest, fields }, "save")

    const [{ password }] = await readStoredItems(phone)
    expect(password).toHaveLength(maxLength)
  })
})
