<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Tenant Resident</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f1f3f5;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #12161a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tenant Resident needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
