<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#050508" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: #050508;
      }
      #root {
        display: flex;
        flex: 1;
      }
      :where(:focus-visible) {
        outline-offset: 2px;
      }
      /* An em here is the browser's font size, so this is large text on a phone. */
      @media (max-width: 17em) {
        #root {
          hyphens: auto;
        }
      }
      /* Whatever takes the focus scrolls clear of the floating header and the main action. */
      div {
        scroll-padding-block: min(88px, 20%);
      }
      /* A field shows its focus with its own line or rim. */
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
