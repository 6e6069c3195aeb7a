<!doctype html>
<html lang="hr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f1f5f9;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: auto;
        background: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0c0d;
        }
        #root {
          background: #151718;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Aplikaciji je potreban JavaScript. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
