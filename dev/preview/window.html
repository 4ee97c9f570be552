<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Menu bar window</title>
    <script type="module" src="./window/main.ts"></script>
  </head>
  <body></body>
</html>
