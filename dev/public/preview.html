<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kilomark</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #07090d;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      #root > p {
        margin: auto;
        color: #9aa7b8;
        font:
          16px system-ui,
          sans-serif;
      }
      /* Phones draw no permanent scroll bars. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Building Kilomark. The first build takes about a minute.</p></div>
    <script
      defer
      src="/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable"
    ></script>
  </body>
</html>
