<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ride demo</title>
    <link rel="icon" href="phone/favicon.ico" />
    <link rel="stylesheet" href="demo.css" />
    <script type="module" src="demo.js"></script>
  </head>
  <body>
    <main>
      <section class="guide">
        <h1>Take a ride</h1>
        <p>Both phones run the real app on this server. Only the GPS and the bank are simulated.</p>
        <div class="hint">
          <h2>Next</h2>
          <p id="hint" role="status">Starting the phones…</p>
        </div>
        <p id="problem" role="alert" hidden></p>
        <div>
          <h2>Vouchers</h2>
          <dl id="vouchers"></dl>
        </div>
        <p>
          Switch on <b>No signal</b> at any step to see what each side is told. Passengers can also
          order from the <a href="../" target="_blank">web app</a>, with <code id="login"></code>.
        </p>
      </section>

      <section class="phone" data-role="passenger" aria-label="Passenger">
        <header>
          <h2>Passenger</h2>
          <button type="button" hidden>Sign in as passenger</button>
          <label><input type="checkbox" role="switch" disabled /> No signal</label>
        </header>
        <iframe title="Passenger’s phone" src="phone/?phone=passenger&amp;gps=simulated"></iframe>
      </section>

      <section class="phone" data-role="driver" aria-label="Driver">
        <header>
          <h2>Driver</h2>
          <button type="button" hidden>Sign in as driver</button>
          <label><input type="checkbox" role="switch" disabled /> No signal</label>
        </header>
        <iframe title="Driver’s phone" src="phone/?phone=driver&amp;gps=simulated"></iframe>
      </section>
    </main>
  </body>
</html>
