<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sceneway</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: CourierPrime-Regular;
        src: url(/assets/fonts/CourierPrime-Regular.ttf);
      }
      @font-face {
        font-family: CourierPrime-Bold;
        src: url(/assets/fonts/CourierPrime-Bold.ttf);
      }
      @font-face {
        font-family: CourierPrime-Italic;
        src: url(/assets/fonts/CourierPrime-Italic.ttf);
      }
      @font-face {
        font-family: CourierPrime-BoldItalic;
        src: url(/assets/fonts/CourierPrime-BoldItalic.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As in React Native, an icon in a row does not shrink. */
      svg {
        flex-shrink: 0;
      }
      /* A phone draws no focus ring around a text input or a modal. */
      input,
      textarea,
      [aria-modal],
      [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/preview.js"></script>
    <script>
      navigator.serviceWorker?.register('/serviceWorker.js');
    </script>
  </body>
</html>
