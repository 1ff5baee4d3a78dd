<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Kinbough</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f4ec, #0a1628);
      }
      #root {
        display: flex;
      }
      /* The colour keeps a contrast of 3:1 on the pages and cards of both themes.
         A text field shows its focus on its frame. */
      :focus-visible:not(input, textarea) {
        outline: 3px solid #3b82d0;
        outline-offset: -1px;
      }
      /* A dialog's panel takes the first focus, but is not a control. */
      [role='dialog'] [tabindex='-1']:not([role]) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Kinbough needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
