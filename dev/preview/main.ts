// A wide window shows this same page in a phone-sized iframe, so that the app's window
// dimensions and modals stay inside the frame.

const MIN_WORKBENCH_WIDTH = 880

function mountTemplate(id: string): void {
  const template = document.getElementById(id) as HTMLTemplateElement
  document.body.append(template.content)
}

if (window.parent === window && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  mountTemplate("workbench-template")
  document.querySelector("iframe")?.setAttribute("src", location.href)
} else {
  mountTemplate("phone-template")
  void import("./startPhone").then(({ startPhone }) => startPhone())
}

export {}
