// A wide window shows this same page in a phone-sized iframe, so that the app's window
// dimensions and modals stay inside the frame.

const wideWindowQuery = matchMedia("(min-width: 880px)")
const isFramed = window.name === "phone"

function mountTemplate(id: string): void {
  const template = document.getElementById(id) as HTMLTemplateElement
  document.body.append(template.content)
}

wideWindowQuery.addEventListener("change", () => location.reload())

if (wideWindowQuery.matches) {
  mountTemplate("workbench-template")
  document.querySelector("iframe")?.setAttribute("src", location.href)
} else {
  document.body.classList.toggle("framed", isFramed)
  mountTemplate("phone-template")
  void import("./startPhone").then(({ startPhone }) => startPhone(isFramed ? parent : window))
}

export {}
