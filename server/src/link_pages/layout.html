<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{title} · Rockhead</title>
    {style}
  </head>
  <body>
    <main>
      <div class="strata"></div>
      <p class="brand">Rockhead</p>
      <h1>{title}</h1>
      {content}
    </main>
  </body>
</html>
