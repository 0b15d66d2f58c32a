/** Shows the elements whose `data-state` is `state`, and hides those of every other state. */
export function showState(state: string): void {
  for (const element of document.querySelectorAll<HTMLElement>("[data-state]")) {
    element.hidden = element.dataset.state !== state
  }
}
