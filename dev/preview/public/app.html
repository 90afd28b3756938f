<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trunnion</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Lato-Regular;
        src: url(/fonts/Lato-Regular.ttf);
      }
      @font-face {
        font-family: Lato-Bold;
        src: url(/fonts/Lato-Bold.ttf);
      }
      @font-face {
        font-family: Lato-Black;
        src: url(/fonts/Lato-Black.ttf);
      }
      html,
      body,
      #app {
        display: flex;
        flex: 1;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <script src="/preview.js"></script>
  </body>
</html>
