<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Fernkey</title>
    <link rel="stylesheet" href="../../popup/popup.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <header>
      <img src="../../../assets/logo.svg" alt="" width="28" height="28" />
      <h1>Fernkey</h1>
      <div id="countdown"></div>
    </header>
    <main id="content" aria-live="polite"></main>
  </body>
</html>
