<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Tickmark</title>
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        background: light-dark(#faf4eb, #140d08);
      }
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }

      /* A covered screen keeps its size and scroll offset, as on a phone. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* Phone frame. The transform makes body the containing block of fixed-position modals. */
      @media (min-width: 560px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: light-dark(#ddd2c2, #3d352e);
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          box-shadow: 0 16px 56px rgb(0 0 0 / 30%);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
