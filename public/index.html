<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Shot Log</title>
    <meta name="theme-color" content="#0a0a0a" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #0a0a0a;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* VT323 joins "fi" and "fl" into one cell, and a quick double tap must not zoom. */
      :where(body *) {
        font-variant-ligatures: none !important;
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      ::-webkit-calendar-picker-indicator {
        filter: invert(50%) sepia(100%) saturate(30) hue-rotate(70deg) brightness(1.3);
      }
      option {
        background: #0a0a0a;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcements" role="status" class="sr-only"></div>
  </body>
</html>
