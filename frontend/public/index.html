<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="La red privada de exalumnos de tu colegio." />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#b7f8d1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#07503f" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f9f7;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #1c8f5f;
        outline-offset: 1px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121217;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Activa JavaScript para usar Reencuentro.</noscript>
    <div id="root"></div>
  </body>
</html>
