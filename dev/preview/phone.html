<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Vigie</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      * {
        scrollbar-width: none;
      }
      body {
        margin: 0;
      }
      #app {
        display: flex;
        height: 100dvh;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./phone.jsx"></script>
  </body>
</html>
