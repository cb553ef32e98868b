<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- The page can reach no other site. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'; form-action 'none'"
    />
    <!-- A first read loads all of localStorage; do it while scripts download. -->
    <script>
      setTimeout(() => localStorage.length);
    </script>
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #191414;
        color-scheme: dark;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
