<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 20px; font: 17px/1.4 system-ui, sans-serif; color: #1c1c1e">
    <h1 style="font-size: 24px">Sign in to Sceneway</h1>
    <p>Tap the button on your phone to sign in as <strong>{{ email }}</strong>.</p>
    <p style="margin: 28px 0">
      <a
        href="{{ link }}"
        style="padding: 14px 28px; border-radius: 999px; background: #127132; color: #fff; font-weight: 600; text-decoration: none"
        >Sign in</a
      >
    </p>
    <p style="font-size: 15px; color: #636366">
      The link works once and expires in {{ lifetime_minutes }} minutes. If you didn’t ask for it,
      ignore this e-mail.
    </p>
  </body>
</html>
