<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Trunnion preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        gap: 40px;
        justify-content: center;
        margin: 24px;
        font:
          14px/1.5 system-ui,
          sans-serif;
        background: #e9edf2;
      }
      iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 64px);
        border: 8px solid #181b1f;
        border-radius: 36px;
      }
      #panel {
        width: 320px;
      }
      h2 {
        margin: 20px 0 6px;
        font-size: 15px;
      }
      label {
        display: flex;
        justify-content: space-between;
        padding: 4px 0;
      }
      select,
      input[type='number'] {
        box-sizing: border-box;
        width: 170px;
      }
      pre {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <iframe src="/app.html" title="Trunnion"></iframe>
    <div id="panel"></div>
  </body>
</html>
