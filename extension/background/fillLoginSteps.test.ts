import { afterEach, beforeEach, expect, it, vi } from "vitest"

import { fillLoginSteps } from "./fillLoginSteps"
import { fillTab, inspectTab } from "./pageScripting"

vi.mock("./pageScripting", () => ({ fillTab: vi.fn(), inspectTab: vi.fn() }))

const USERNAME_STEP = { hasUsernameField: true, hasPasswordField: false, isSecure: true }
const PASSWORD_STEP = { hasUsernameField: false, hasPasswordField: true, isSecure: true }

function showPage(page) {
  vi.mocked(inspectTab).mockResolvedValue(page)
  vi.mocked(fillTab).mockResolvedValue(page)
}

function startFill(password = "tulip-gravel") {
  return fillLoginSteps(
    { username: "ann", password },
    {
      target: { tabId: 1, origin: "https://bank.example" },
      signal: new AbortController().signal,
      onStateChange: () => {},
    }
  )
}

beforeEach(() => {
  vi.useFakeTimers()
  showPage(USERNAME_STEP)
})

afterEach(() => {
  vi.useRealTimers()
  vi.resetAllMocks()
})

it("fills a password step that appears after 59 s", async () => {
  const outcome = startFill()

  await vi.advanceTimersByTimeAsync(59_000)
  showPage(PASSWORD_STEP)
  await vi.advanceTimersByTimeAsync(500)

  expect(await outcome).toBe("filled")
})

it("does not fill a password step that appears after 60 s", async () => {
  const outcome = startFill()

  await vi.advanceTimersByTimeAsync(60_000)
  showPage(PASSWORD_STEP)
  await vi.advanceTimersByTimeAsync(500)

  expect(await outcome).toBe("passwordDiscarded")
  expect(fillTab).toHaveBeenCalledOnce()
})

it("discards the password on time when the tab stops answering", async () => {
  vi.mocked(inspectTab).mockReturnValue(new Promise(() => {}))
  const outcome = startFill()

  await vi.advanceTimersByTimeAsync(60_000)

  expect(await outcome).toBe("passwordDiscarded")
})

it("sends nothing to a tab that answers only after 60 s", async () => {
  vi.mocked(inspectTab).mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 61_000, PASSWORD_STEP))
  )
  void startFill()

  await vi.advanceTimersByTimeAsync(62_000)

  expect(fillTab).not.toHaveBeenCalled()
})

it("does not fill a password step after the computer slept for an hour", async () => {
  const outcome = startFill()
  await vi.advanceTimersByTimeAsync(1000)

  vi.setSystemTime(Date.now() + 3_600_000)
  showPage(PASSWORD_STEP)
  await vi.advanceTimersByTimeAsync(500)

  expect(await outcome).toBe("passwordDiscarded")
})

it("does not wait for a second step when the login has no password", async () => {
  expect(await startFill("")).toBe("filled")
})
