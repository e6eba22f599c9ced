<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Paste a message, and what it asks of you lands on a timeline." />
    <title>Dayleaf</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f4f0;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a1a1a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Dayleaf needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
