import { screen, waitFor } from "@testing-library/react-native"

import * as cardSegment from "@app/components/base/CardSegment"
import * as listRow from "@app/components/base/ListRow"
import * as searchField from "@app/components/base/SearchField"
import * as countdownRing from "@app/components/vault/CountdownRing"
import { Ticker } from "@app/stores/Ticker"
import { buildLogin, buildTotp } from "@test/builders"

import { renderUnlockedApp } from "./renderApp"

const items = Array.from({ length: 10_000 }, (_value, index) =>
  buildLogin({ title: `Site ${index}`, totp: index % 2 === 0 ? buildTotp() : null })
)

it("re-renders only the visible codes of 10,000 items on a clock tick", async () => {
  const renderCode = jest.spyOn(countdownRing, "CountdownRing")
  const otherRenders = [
    jest.spyOn(searchField, "SearchField"),
    jest.spyOn(cardSegment, "CardSegment"),
    jest.spyOn(listRow, "ListRow"),
  ]
  const countOtherRenders = () => otherRenders.map(({ mock }) => mock.calls.length)
  await renderUnlockedApp({ items })
  const visibleCodeCount = (await screen.findAllByRole("timer")).length
  const initialRenderCounts = countOtherRenders()
  const handleTick = jest.spyOn(Ticker.prototype, "handleTick")
  renderCode.mockClear()

  await waitFor(() => expect(handleTick).toHaveBeenCalled())

  expect(visibleCodeCount).toBeLessThan(20)
  expect(renderCode).toHaveBeenCalledTimes(visibleCodeCount * handleTick.mock.calls.length)
  expect(initialRenderCounts).not.toContain(0)
  expect(countOtherRenders()).toEqual(initialRenderCounts)
})
