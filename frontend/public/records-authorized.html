<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Kinbough</title>
    <style>
      body {
        margin: 30vh 20px 0;
        font:
          17px/1.5 system-ui,
          sans-serif;
        text-align: center;
        background: light-dark(#f7f4ec, #0a1628);
      }
    </style>
    <script src="/records-authorized.js" defer></script>
  </head>
  <body>
    <h1>Kinbough</h1>
    <p role="status"></p>
  </body>
</html>
