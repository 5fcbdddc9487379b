<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Bapsnap</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* Phones mark a focused field with its caret alone. */
      input,
      textarea {
        outline: none;
        word-break: inherit;
      }
      * {
        scrollbar-width: none;
      }
      dialog {
        max-width: 280px;
        border: 0;
        border-radius: 20px;
        font: 15px Inter;
      }
      /* A covered screen keeps its layout and is out of reach, as it is on a phone. */
      div[style*='display: none'],
      div[style*='z-index: -1'] {
        display: flex !important;
        visibility: hidden;
      }
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #d9d5c9;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 36px;
          background: #faf7f0;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
