<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Backsheet preview</title>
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
        max-width: 480px;
        margin: auto;
        overflow: hidden;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web ignores thumbColor while a Switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // The end-to-end tests add ?release, which has no development warnings and no live reload.
      const isRelease = new URLSearchParams(location.search).has('release');
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&dev=${!isRelease}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>
