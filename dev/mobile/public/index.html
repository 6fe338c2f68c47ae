<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Concert History preview</title>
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
        background: #77737e;
      }
      #root {
        display: flex;
        align-items: center;
        justify-content: center;
      }
      /* A phone shows neither scrollbars nor focus rings on text fields, and its multi-line fields grow. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A native header has margins around its buttons. */
      [data-testid='header-items'] {
        margin: 0 16px;
      }
      /* A covered native screen keeps its layout. Under display: none, lists measure 0 and mount every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        opacity: 0;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(> [role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
