<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Fernkey preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <link rel="stylesheet" href="./browser.css" />
    <link rel="stylesheet" href="./workbench.css" />
    <link rel="stylesheet" href="./panels/panels.css" />
  </head>
  <body>
    <template id="phone-template">
      <div id="app-root" class="layer"></div>
      <div id="system-root"></div>
      <div id="panels-root"></div>
    </template>
    <template id="workbench-template">
      <main class="workbench">
        <div class="phone-frame">
          <iframe name="phone" title="Phone"></iframe>
          <div class="status-bar" aria-hidden="true">
            9:41
            <svg width="52" height="12" fill="currentColor">
              <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z" />
              <rect x="26" width="23" height="12" rx="3.5" />
            </svg>
          </div>
        </div>
        <div id="panels-root" class="panels"></div>
      </main>
    </template>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
