<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0c0e" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <!-- Until the real one is named, so that the browser does not ask the root of the host. -->
    <link rel="icon" href="data:," />
    <template>
      <link rel="manifest" href="manifest.json" />
      <link rel="apple-touch-icon" href="icons/web-192.png" />
    </template>
    <script type="module">
      // This page answers every screen's address, under whatever path the app is hosted. So it
      // first finds the app's folder, and only then loads the files that the template names.
      const { content } = document.querySelector('template');
      const scripts = content.querySelectorAll('script');

      async function holdsApp(folder) {
        const file = new URL(scripts[0].getAttribute('src'), folder);
        const response = await fetch(file).catch(() => null);
        return response?.ok && !response.headers.get('content-type')?.includes('html');
      }

      if (!document.querySelector('base')) {
        let folder = new URL('.', location.href);
        while (folder.pathname !== '/' && !(await holdsApp(folder))) folder = new URL('..', folder);
        document.head.append(Object.assign(document.createElement('base'), { href: folder }));
      }
      for (const script of scripts) script.async = false;
      document.head.append(content);
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #ffffff;
      }
      #root {
        display: flex;
      }
      /* Ink and ground together, so that the ring shows on every field. */
      :is(button, [aria-checked]):focus-visible {
        outline: 3px solid #101114;
        outline-offset: -3px;
        box-shadow:
          inset 0 0 0 4px #ffffff,
          0 0 0 2px #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0c0e;
        }
      }
    </style>
  </head>
  <body>
    <noscript></noscript>
    <main id="root"></main>
  </body>
</html>
