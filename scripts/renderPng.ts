import { Resvg } from "@resvg/resvg-js"

export function renderPng(svg: string, size: number): Buffer {
  const options = {
    fitTo: { mode: "width", value: size },
    font: { loadSystemFonts: false },
  } as const
  return new Resvg(svg, options).render().asPng()
}
