import { createElement as createLucideElement, type IconNode } from "lucide"

/** A string child becomes a text node, never markup. */
export function createElement<Name extends keyof HTMLElementTagNameMap>(
  tagName: Name,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Name] {
  const element = document.createElement(tagName)
  element.className = className
  element.append(...children)
  return element
}

export function createIcon(icon: IconNode): SVGElement {
  return createLucideElement(icon, { class: "icon", "aria-hidden": "true" })
}

const LONG_ORIGIN_LENGTH = 32

/** Shows `origin` whole, with its host emphasised. */
export function createOriginText(origin: string): HTMLElement {
  const { protocol, host } = new URL(origin)
  const element = createElement("p", "origin", `${protocol}//`, createElement("strong", "", host))
  element.classList.toggle("long", origin.length > LONG_ORIGIN_LENGTH)
  return element
}
