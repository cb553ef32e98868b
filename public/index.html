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

    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <meta name="theme-color" content="#282828" />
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
        overflow: clip;
      }
      .sheet {
        display: flex;
        flex-direction: column;
        animation: rise 0.25s cubic-bezier(0.2, 1, 0.3, 1);
      }
      @keyframes rise {
        from {
          transform: translateY(40%);
        }
      }
      @media (prefers-reduced-motion) {
        .sheet {
          animation: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <!-- Safari lays its keyboard over the page, so the app is fitted to what is left. -->
    <script>
      visualViewport.addEventListener("resize", () => {
        if (visualViewport.scale > 1) return;
        document.getElementById("root").style.height =
          `${visualViewport.height}px`;
        scrollTo(0, 0);
      });
    </script>
  </body>
</html>
