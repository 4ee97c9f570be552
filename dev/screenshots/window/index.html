<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tellpad window screenshots</title>
    <script type="module" src="./page.ts"></script>
  </head>
  <body></body>
</html>
