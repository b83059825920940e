<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#1C1C1E" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="icon" href="/app/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #1c1c1e;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        color: #fff;
        font:
          800 24px system-ui,
          sans-serif;
        text-align: center;
      }
      #splash svg {
        display: block;
        width: 112px;
        margin: 0 auto 8px;
      }
      #splash p {
        font-size: 16px;
        font-weight: 400;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="splash">
        <!-- mark -->
        Gari Langu
        <noscript>
          <p>Turn on JavaScript to use this app.</p>
          <p lang="sw">Washa JavaScript ili kutumia programu hii.</p>
        </noscript>
      </div>
    </div>
  </body>
</html>
