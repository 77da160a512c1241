<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hoopfed</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* react-native-web ignores thumbColor on a switch that is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
      /* Frames the app at phone width. The transform makes the body contain fixed-position modals. */
      @media (min-width: 520px) {
        html {
          display: grid;
          place-items: center;
          background: #dde2e8;
          overflow: hidden;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          box-shadow: 0 12px 48px #1b283640;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
