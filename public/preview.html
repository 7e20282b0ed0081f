<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Masthead preview</title>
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
      /* A phone draws no focus ring on inputs and no scroll bars. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone resolves `textAlign: 'left'` against the layout direction; CSS does not. */
      [dir='rtl'] > * {
        --text-start: right;
      }
      [dir='ltr'] > * {
        --text-start: left;
      }
      [style*='text-align: left'] {
        text-align: var(--text-start, left) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
