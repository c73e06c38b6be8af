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

      /* As on a phone, text is never wider than its box. */
      :where([dir='auto']) {
        min-width: 0;
        max-width: 100%;
      }

      /* For the Tab key: a ring that no card can clip, and room to stay clear of the tab bar. */
      [tabindex='0']:focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
      }
      [tabindex='0'] {
        scroll-margin-block: 8px 104px;
        user-select: none;
      }
      /* These show the focus by their border. */
      [data-testid]:is(input:not([type='date'], [type='time']), textarea) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
