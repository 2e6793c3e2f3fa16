<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Sceneway</title>
    <style>
      body { margin: 0; background: #f5f5f7; color: #1c1c1e; font: 17px/1.4 system-ui, sans-serif; }
      main { max-width: 22rem; margin: 22vh auto 0; padding: 0 24px; text-align: center; }
      h1 { font-size: 28px; }
      p { color: #636366; }
      a { display: block; margin-top: 28px; padding: 14px; border-radius: 999px; background: #127132; color: #fff; font-weight: 600; text-decoration: none; }
      @media (prefers-color-scheme: dark) {
        body { background: #000; color: #f5f5f7; }
        p { color: #98989f; }
        a { background: #30d158; color: #03210c; }
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Sign in to Sceneway</h1>
      <p>Open this page on the phone where Sceneway is installed.</p>
      <a id="open" href="sceneway://">Open Sceneway</a>
    </main>
    <script>
      const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
      document.getElementById('open').href = `sceneway://sign-in?token=${encodeURIComponent(token)}`;
    </script>
  </body>
</html>
