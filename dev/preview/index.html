<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trailhail preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="app"></main>
    <div id="tools"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
