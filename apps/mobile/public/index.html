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
    <style>
      #launch {
        position: fixed;
        inset: 0;
        z-index: 1;
        background: var(--ground);
        color: var(--muted);
        font:
          13px/18px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        font-variant-numeric: tabular-nums;
      }
      #launch header {
        padding: 7px 56px;
        background: var(--card);
        white-space: nowrap;
      }
      #launch section {
        box-sizing: border-box;
        width: min(100% - 32px, 608px);
        min-height: 124px;
        margin: 16px auto;
        padding: 16px;
        border-radius: 14px;
        background: var(--card);
        font-weight: 600;
      }
      #launch [data-word='house'] {
        overflow: hidden;
        color: var(--text);
        font-size: 17px;
        font-weight: 600;
        line-height: 24px;
        text-overflow: ellipsis;
      }
      #launch span {
        margin-right: 4px;
        color: var(--tone);
        font-size: 16px;
      }
      #launch [data-word='amount'] {
        font-size: 34px;
        font-weight: 700;
        line-height: 48px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="launch" aria-busy="true" hidden>
      <header>
        <div data-word="house"></div>
        <div data-word="month"></div>
      </header>
      <section>
        <div data-word="title"></div>
        <span data-word="amount"></span>
        <span data-word="standing"></span>
        <div data-word="note"></div>
      </section>
    </div>
    <script src="/launch.js"></script>
    <div id="root"></div>
  </body>
</html>
