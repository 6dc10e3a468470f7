<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Cooking Party Cost Splitter</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root :focus-visible {
        outline: 2px solid var(--ring);
        outline-offset: -2px;
      }
      /* A text field's frame shows its focus. */
      #root input[dir]:focus-visible {
        outline: none;
      }
      /* html2canvas finds the text baseline with an inline image, which Tailwind makes a block. */
      body > div > img {
        display: inline;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
