<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalkbell demo boards</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 44 44" aria-hidden="true">
        <rect x="10" y="12" width="24" height="16" rx="2.5" />
        <rect x="16" y="30" width="12" height="2" rx="1" />
      </svg>
      <div>
        <h1>Demo boards</h1>
        <p>
          Lock one in the app, or send it a message, and watch it here. A click on a screen is a
          touch.
        </p>
      </div>
    </header>
    <p id="notice" role="status" hidden></p>
    <main></main>
    <template>
      <article>
        <div class="screen">
          <img alt="" width="960" height="540" draggable="false" />
          <p>Shut down. It switches back on in half a minute.</p>
        </div>
        <footer>
          <div>
            <h2></h2>
            <p class="name"></p>
          </div>
          <span class="chip cable">No network</span>
          <span class="chip state"></span>
          <button type="button"></button>
        </footer>
      </article>
    </template>
  </body>
</html>
