import { hasTagName } from "./elementTree"
import { isElementVisible } from "./isElementVisible"

function getFillableDocument(frame: HTMLIFrameElement): Document | null {
  // `contentDocument` alone is not enough: `document.domain` exposes frames of sibling subdomains.
  const isSameOrigin = frame.contentDocument?.defaultView?.origin === window.origin
  return isSameOrigin && isElementVisible(frame) ? frame.contentDocument : null
}

/** Yields the inputs below `root` in document order, through open shadow roots and frames. */
export function* collectInputs(root: Document | ShadowRoot): Generator<HTMLInputElement> {
  for (const element of root.querySelectorAll("*")) {
    if (hasTagName(element, "input")) yield element
    const childRoot = hasTagName(element, "iframe")
      ? getFillableDocument(element)
      : element.shadowRoot
    if (childRoot) yield* collectInputs(childRoot)
  }
}
