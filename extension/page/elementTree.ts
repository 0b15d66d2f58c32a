// Each frame has its own DOM classes, so `instanceof` fails for the elements of another frame.
export function hasTagName<Name extends keyof HTMLElementTagNameMap>(
  element: Element,
  name: Name
): element is HTMLElementTagNameMap[Name] {
  return element.localName === name
}

function getRenderedParent(element: Element): Element | undefined {
  const root = element.getRootNode() as Partial<ShadowRoot>
  return element.assignedSlot ?? element.parentElement ?? root.host
}

/** Returns the ancestors of `element` within its document, through shadow roots, nearest first. */
export function getAncestors(element: Element): Element[] {
  const ancestors: Element[] = []
  for (let parent = getRenderedParent(element); parent; parent = getRenderedParent(parent)) {
    ancestors.push(parent)
  }
  return ancestors
}
