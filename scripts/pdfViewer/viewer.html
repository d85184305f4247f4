<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src blob: data:; script-src 'unsafe-inline'; style-src 'unsafe-inline'"
    />
    <style>
      body {
        max-width: 900px;
        margin: 0 auto;
        padding: 12px;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 12px;
        border-radius: 4px;
        background: white;
        box-shadow: 0 1px 4px rgba(12, 42, 58, 0.25);
      }
    </style>
    <!-- scripts -->
  </head>
  <body></body>
</html>
