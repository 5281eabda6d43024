<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta
      name="theme-color"
      content="#f2f2f7"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#000000"
      media="(prefers-color-scheme: dark)"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2f2f7;
      }
      #root {
        display: flex;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000000;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
