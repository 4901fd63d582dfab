<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="description" content="School timetables and cover." />
    <link rel="icon" href="/mark.svg" type="image/svg+xml" />
    <title>Chalkweek</title>
  </head>
  <body>
    <noscript>Chalkweek needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
