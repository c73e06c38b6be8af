<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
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

      /* The elements of components/ui/host.web.tsx, laid out as on a phone. Unlike there, a box that holds an
         `absolute` one must say `relative`: a layer for every box would slow each frame. */
      .box {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        box-sizing: border-box;
        min-width: 0;
        min-height: 0;
        border: 0 solid;
      }

      :where(.absolute) ~ * {
        position: relative;
      }

      .words {
        box-sizing: border-box;
        max-width: 100%;
        margin: 0;
        font-weight: 400;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }

      .one-line {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }

      .pressable {
        margin: 0;
        padding: 0;
        appearance: none;
        background: none;
        cursor: pointer;
        touch-action: manipulation;
        /* Clear of the tab bar. */
        scroll-margin-block: 8px 104px;
      }

      .pressable:focus-visible {
        outline: 2px solid var(--color-ink);
        outline-offset: -2px;
      }

      :where(.pressable:focus-visible) {
        border-radius: 12px;
      }

      .pressable:active {
        scale: 0.98;
      }

      .pressable:disabled {
        cursor: default;
      }

      .flex-1,
      .shrink {
        min-width: 0;
      }

      svg {
        flex: none;
      }

      input {
        box-sizing: border-box;
        border: 0 solid;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
