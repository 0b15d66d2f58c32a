import { getAncestors } from "./elementTree"

const MIN_SIZE_PX = 8
const MIN_OPACITY = 0.1

/** The clip paths that style sheets use to hide an element from sight but not from screen readers. */
const EMPTY_CLIP_PATH_PATTERN = /^(inset\((50|100)%|circle\(0(px|%)|polygon\((0px 0px(, )?)+\))/

const OPACITY_FILTER_PATTERN = /opacity\((.+?)\)/

type Bounds = Pick<DOMRect, "left" | "top" | "right" | "bottom">

function hasHorizontalOverlap(first: Bounds, second: Bounds): boolean {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left) >= MIN_SIZE_PX
}

function hasVisibleOverlap(first: Bounds, second: Bounds): boolean {
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)
  return height >= MIN_SIZE_PX && hasHorizontalOverlap(first, second)
}

/** Returns the area that the user can see by scrolling up or down. */
function getPageBounds(view: Window): Bounds {
  const height = Math.max(view.innerHeight, view.document.documentElement.scrollHeight)
  return { left: 0, right: view.innerWidth, top: -view.scrollY, bottom: height - view.scrollY }
}

function hasEmptyClip({ clip, clipPath }: CSSStyleDeclaration): boolean {
  return clip !== "auto" || EMPTY_CLIP_PATH_PATTERN.test(clipPath)
}

function getOpacity({ opacity, filter }: CSSStyleDeclaration): number {
  const [, filterOpacity = "1"] = OPACITY_FILTER_PATTERN.exec(filter) ?? []
  return Number(opacity) * Number(filterOpacity)
}

/** Returns the ancestors whose overflow applies to `element`. Positioned boxes escape some. */
function getContainingBlocks(element: Element): Element[] {
  const blocks: Element[] = []
  let { position } = getComputedStyle(element)
  for (const ancestor of getAncestors(element)) {
    if (position === "fixed") break
    const style = getComputedStyle(ancestor)
    if (style.display === "contents") continue
    if (position === "absolute" && style.position === "static") continue
    blocks.push(ancestor)
    position = style.position
  }
  return blocks
}

function isWithinPage(element: Element, view: Window): boolean {
  let bounds = element.getBoundingClientRect()
  for (const block of getContainingBlocks(element)) {
    // The overflow of <body> and <html> belongs to the viewport.
    if (block === view.document.body || block === view.document.documentElement) break
    const { overflowX, overflowY } = getComputedStyle(block)
    const blockBounds = block.getBoundingClientRect()
    if (overflowX === "clip" && !hasHorizontalOverlap(bounds, blockBounds)) return false
    if (overflowY === "visible") continue
    const { x, y, width } = blockBounds
    const isScrollable = overflowY === "auto" || overflowY === "scroll"
    const scrollBounds = new DOMRect(x, y - block.scrollTop, width, block.scrollHeight)
    if (!hasVisibleOverlap(bounds, isScrollable ? scrollBounds : blockBounds)) return false
    // Scrolling brings the element to wherever its scroll container is.
    if (isScrollable) bounds = blockBounds
  }
  return hasVisibleOverlap(bounds, getPageBounds(view))
}

/** Returns false for an element that is not rendered, transparent, tiny, clipped or off the page. */
export function isElementVisible(element: Element): boolean {
  const view = element.ownerDocument.defaultView
  if (!view || !element.checkVisibility({ visibilityProperty: true })) return false

  const styles = [element, ...getAncestors(element)].map((node) => getComputedStyle(node))
  const opacity = styles.reduce((product, style) => product * getOpacity(style), 1)
  return opacity >= MIN_OPACITY && !styles.some(hasEmptyClip) && isWithinPage(element, view)
}
