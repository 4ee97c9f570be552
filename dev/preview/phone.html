<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Phone</title>
    <style>
      * {
        scrollbar-width: none;
      }
      body {
        position: fixed;
        inset: 0;
        display: flex;
        margin: 0;
        user-select: none;
        /* Browser zoom would corrupt touch coordinates. */
        touch-action: none;
      }
    </style>
    <script type="module" src="./phone/main.tsx"></script>
  </head>
  <body></body>
</html>
