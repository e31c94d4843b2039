<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF7F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#131512" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Open House</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#faf7f2, #131512);
      }
      /* Shows until the app has loaded and covers it. */
      body::before {
        content: '';
        position: fixed;
        z-index: -1;
        inset: 0;
        margin: auto;
        width: 88px;
        height: 88px;
        border-radius: 20px;
        background: #14533c url('/icon-192.png') center / cover;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline-color: light-dark(#14533c, #86d2ab);
      }
      [aria-invalid='true']:focus-visible {
        outline-color: light-dark(#b3261e, #ff9c92);
      }
      @media (hover: hover) and (min-width: 768px) {
        /* A mid gray darkens a light fill and lightens a dark one. */
        [data-tints-on-hover]:hover {
          box-shadow: inset 0 0 0 999px #80808018;
        }
      }
      [data-sonner-toast] [data-description] {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: 2;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <noscript
      >The Open House app needs JavaScript. Signing in at a door does not: scan its QR
      code.</noscript
    >
    <div id="root"></div>
  </body>
</html>
