<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Fernkey</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <link rel="stylesheet" href="./browser.css" />
    <link rel="stylesheet" href="./workbench.css" />
  </head>
  <body>
    <template id="phone-template">
      <div id="app-root" class="layer"></div>
      <div id="system-root"></div>
    </template>
    <template id="workbench-template">
      <main class="workbench">
        <div class="phone-frame"><iframe title="Phone"></iframe></div>
        <aside id="controls-root"></aside>
      </main>
    </template>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
