<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Open Backsheet</title>
    <style>
      body { margin: 0; padding: 15vh 16px 0; background: #f1f5f9; color: #0f172a; font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 360px; margin: auto; padding: 8px 24px; border: 1px solid #e2e8f0; border-radius: 18px; background: #ffffff; text-align: center; }
      a { display: block; padding: 14px; border-radius: 14px; background: #0067da; color: #ffffff; font-weight: 700; text-decoration: none; }
      p { color: #5d6c82; }
    </style>
  </head>
  <body>
    <main>
      <h1>Backsheet</h1>
      <p>Continue on the phone where Backsheet is installed.</p>
      <a href="$deep_link">Open Backsheet</a>
      <p>On a computer? Type the code from the email into the app instead.</p>
    </main>
  </body>
</html>
