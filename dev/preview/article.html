<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sample article</title>
    <script type="module" src="./article/main.ts"></script>
  </head>
  <body></body>
</html>
