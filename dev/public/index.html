<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Wardline</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #cbd5e1;
      }
      /* The preview keeps a phone's width, and text inputs draw their own focus ring. */
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        background: #fff;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
