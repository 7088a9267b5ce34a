<!doctype html>
<html lang="en-GB">
  <body style="margin: 0; padding: 24px; background: #f1f5f9; color: #0f172a; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 440px; margin: auto; padding: 24px; border-radius: 18px; background: #ffffff; word-break: break-word">
      <h1 style="margin: 0; font-size: 20px">Backsheet</h1>
      <p>$introduction</p>
      <p>
        <a href="$url" style="display: inline-block; padding: 12px 20px; border-radius: 12px; background: #0067da; color: #ffffff; font-weight: 700; text-decoration: none">$action</a>
      </p>
      <p>Or type this code in the app:</p>
      <p style="font-size: 28px; font-weight: 700; letter-spacing: 4px">$code</p>
      <p style="margin-bottom: 0; color: #5d6c82; font-size: 14px">$footer</p>
    </div>
  </body>
</html>
