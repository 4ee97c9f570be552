<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tellpad preview</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./page/main.tsx"></script>
  </head>
  <body></body>
</html>
