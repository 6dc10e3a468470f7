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
      /* A field that is scrolled to brings its label, frame and error along. */
      #root input {
        scroll-margin: 28px 0 16px;
        text-overflow: ellipsis;
      }
      #root input[aria-invalid="true"] {
        scroll-margin-bottom: 52px;
      }
      /* A text field's frame shows its focus. */
      #root input[dir]:focus-visible {
        outline: none;
      }
      #root :placeholder-shown,
      #root ::placeholder {
        color: var(--subtle);
      }
      /* The router takes covered screens out of the layout, which loses a list's place. */
      #root [aria-hidden="true"][style*="display: none"] {
        /* biome-ignore lint/complexity/noImportantStyles: it overrides an inline style. */
        display: flex !important;
        visibility: hidden;
        contain: strict;
      }
      /* Chromium narrows 」（ when they meet, but html2canvas draws each at its full width. */
      [data-testid="picture"] {
        text-spacing-trim: space-all;
      }
      /* html2canvas finds the text baseline with an inline image, which Tailwind makes a block. */
      body > div > img {
        display: inline;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. <span lang="ja">JavaScriptを有効にしてください。</span></noscript>
    <div id="root"></div>
    <script>
      // The first touch of the store loads all of it. Here that overlaps the app's own download.
      try {
        localStorage.length;
      } catch {}
    </script>
  </body>
</html>
