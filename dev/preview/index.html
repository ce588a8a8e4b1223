<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vigie preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./desk.css" />
  </head>
  <body>
    <iframe class="phone" title="Phone" src="./phone.html"></iframe>
    <aside id="controls"></aside>
    <script type="module" src="./desk.jsx"></script>
  </body>
</html>
