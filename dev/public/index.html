<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Earleaf</title>
    <link rel="icon" href="/favicon.png" />

    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      #status {
        margin: auto;
        padding: 32px;
        font:
          16px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="status" role="status">Loading Earleaf. The first start takes about a minute.</p>
    </div>
  </body>
</html>
