// Each frame has its own DOM classes, so `instanceof` fails for the elements of another frame.
export function hasTagName<Name extends keyof HTMLElementTagNameMap>(
  element: Element,
  name: Name
): element is HTMLElementTagNameMap[Name] {
  return element.localName === name
}

export function getRoot(element: Element): Document | ShadowRoot {
  return element.getRootNode() as Document | ShadowRoot
}

function getRenderedParent(element: Element): Element | null {
  const parent = element.assignedSlot ?? element.parentElement
  if (parent) return parent
  const root = getRoot(element)
  return root === element.ownerDocument ? null : (root as ShadowRoot).host
}

/** Returns the ancestors of `element` within its document, through shadow roots, nearest first. */
export function getAncestors(element: Element): Element[] {
  const ancestors: Element[] = []
  for (let parent = getRenderedParent(element); parent; parent = getRenderedParent(parent)) {
    ancestors.push(parent)
  }
  return ancestors
}
