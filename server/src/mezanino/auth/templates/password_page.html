<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts[state ~ "_title"] }} · Mezanino</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f8fafc; --card: #fff; --border: #cbd5e1; --text: #1e293b;
        --secondary: #64748b; --primary: #0369a1; --on-primary: #fff; --error: #991b1b;
        --gradient: #075985, #0284c7;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0b1220; --card: #151f33; --border: #3b4a66; --text: #e2e8f0;
          --secondary: #94a3b8; --primary: #38bdf8; --on-primary: #082f49; --error: #fecaca;
          --gradient: #082f49, #075985;
        }
      }
      * { box-sizing: border-box; margin: 0; }
      body { background: var(--background); color: var(--text); font: 15px/1.4 Inter, system-ui, sans-serif; }
      header { background: linear-gradient(135deg, var(--gradient)); border-radius: 0 0 24px 24px; color: #fff; }
      header div, main { margin: auto; max-width: 440px; padding: 24px 16px; }
      header div { padding: 56px 24px 40px; }
      header strong { display: block; font-size: 32px; font-weight: 800; margin-top: 16px; }
      h1 { font-size: 24px; font-weight: 800; margin-bottom: 12px; }
      label { display: block; font-size: 13px; font-weight: 600; margin-bottom: 6px; }
      main p { color: var(--secondary); }
      #hint { font-size: 13px; margin-top: 6px; }
      #hint[role="alert"] { color: var(--error); }
      input, .button { border-radius: 12px; display: block; font: inherit; font-size: 16px; padding: 14px; width: 100%; }
      input { background: var(--card); border: 1px solid var(--border); color: inherit; }
      .button { background: var(--primary); border: 0; color: var(--on-primary); font-weight: 700; margin-top: 24px; text-align: center; text-decoration: none; }
    </style>
  </head>
  <body>
    <header>
      <div>
        <svg width="64" height="64" viewBox="0 0 64 64" aria-hidden="true">
          <rect width="64" height="64" rx="16" fill="#fff" />
          <path d="M14 46h12V36h12V26h12" fill="none" stroke="#0369a1" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" />
          <circle cx="21" cy="21" r="5" fill="#38bdf8" />
        </svg>
        <strong>Mezanino</strong>
        {{ texts.tagline }}
      </div>
    </header>
    <main>
      <h1>{{ texts[state ~ "_title"] }}</h1>
      {% if state == "form" %}
      <form method="post">
        <label for="password">{{ texts.label }}</label>
        <input id="password" name="password" type="password" autocomplete="new-password" minlength="{{ min_length }}" aria-describedby="hint" required autofocus />
        <p id="hint" {% if error_message %}role="alert"{% endif %}>{{ error_message or texts.hint }}</p>
        <button class="button">{{ texts.submit }}</button>
      </form>
      {% else %}
      <p>{{ texts[state ~ "_body"] }}</p>
      <a class="button" href="mezanino://">{{ texts.open_app }}</a>
      {% endif %}
    </main>
  </body>
</html>
