<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f6f1e7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#101714" media="(prefers-color-scheme: dark)" />
    <title>Pinegate</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f6f1e7;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url("/splash.png") center / 180px no-repeat;
        flex: 1;
      }
      /* Browsers otherwise wrap Korean between any two syllables. */
      :lang(ko) {
        word-break: keep-all;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #101714;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pinegate needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      addEventListener("load", () => {
        navigator.serviceWorker?.register("/serviceWorker.js");
        // Without this, a browser short of space may evict the practice log.
        navigator.storage?.persist();
      });
    </script>
  </body>
</html>
