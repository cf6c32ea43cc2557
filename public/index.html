<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="description" content="Sticky notes on an endless canvas, with alarms, location reminders and sync." />
    <meta name="referrer" content="strict-origin" />
    <!-- After a failed request, Firestore's SDK would load an image from google.com to test the network. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <meta name="theme-color" content="#F3F1EA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#050F33" media="(prefers-color-scheme: dark)" />
    <title>Corkbell</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; overscroll-behavior: none; background: #f3f1ea; }
      #root { display: flex; }
      * { scrollbar-color: #8088a0 transparent; scrollbar-width: thin; }
      @media (prefers-color-scheme: dark) { body { background: #050f33; color: #f4f6fa; } }
    </style>
  </head>
  <body>
    <noscript>Corkbell needs JavaScript to show your notes.</noscript>
    <div id="root"></div>
  </body>
</html>
