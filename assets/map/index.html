<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file: 'unsafe-inline'; img-src data: blob:; worker-src blob:; child-src blob:; connect-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark" />
    <title>Map</title>
    <link rel="stylesheet" href="page.css" />
  </head>
  <body>
    <main id="map" aria-busy="true"></main>
    <footer>
      <div>
        <div id="scale-label"></div>
        <div id="scale-bar"></div>
      </div>
      <small>© OpenStreetMap · GeoNames · <span>Natural Earth</span></small>
    </footer>
    <script src="page.js"></script>
  </body>
</html>
