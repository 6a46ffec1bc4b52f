<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0d1b32;
      }
      #root {
        display: flex;
        height: 100%;
      }

      /* These rules make browser controls behave and look like their counterparts on a phone. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea,
      select {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      div:has(> input[role='switch']) {
        width: 48px !important;
        height: 28px !important;
      }
      div:has(> input[role='switch']) > div:nth-of-type(1) {
        height: 100% !important;
        border-radius: 14px !important;
      }
      div:has(> input[role='switch']) > div:nth-of-type(2) {
        left: 2px !important;
        width: 24px !important;
        height: 24px !important;
        margin: 0 !important;
        background: white !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-of-type(2) {
        left: 22px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
