<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Oriole preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/inter/index.css" />
    <link rel="stylesheet" href="/static/maplibre/maplibre-gl.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
