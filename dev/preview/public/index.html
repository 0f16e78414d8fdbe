<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kenlet</title>
    <link rel="icon" href="data:," />
    <script src="/vendor/canvaskit.js"></script>
    <script type="module" src="/vendor/pdf.min.mjs"></script>
    <style>
      html {
        --inset-top: 47px;
        --inset-bottom: 34px;
        height: 100%;
        overflow: clip;
        background: #d8dbe3;
      }
      /* A small phone has a thin status bar and no home indicator. */
      @media (max-height: 700px) {
        html {
          --inset-top: 20px;
          --inset-bottom: 0px;
        }
      }
      /* `contain` keeps modals, which have a fixed position, inside the phone-sized body. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        contain: strict;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A desktop browser has no safe area, so this supplies one to whatever measures it. */
      [style*='env(safe-area-inset-top)'] {
        padding-top: var(--inset-top) !important;
        padding-bottom: var(--inset-bottom) !important;
      }
      * {
        scrollbar-width: none;
      }
      #preview-note {
        position: fixed;
        top: calc((var(--inset-top) - 18px) / 2);
        left: 50%;
        z-index: 1;
        height: 18px;
        padding: 0 10px;
        border: 0;
        border-radius: 9px;
        transform: translateX(-50%);
        background: #3a414d;
        color: #fff;
        font:
          500 11px system-ui,
          sans-serif;
        white-space: nowrap;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <button id="preview-note" type="button" hidden></button>
  </body>
</html>
