<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tellpad</title>
    <script type="module" src="./src/popup/main.tsx"></script>
  </head>
  <body></body>
</html>
