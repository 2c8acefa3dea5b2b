<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ heading }}</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f1f3f1;
        --card: #ffffff;
        --foreground: #171c19;
        --danger: #a52a3a;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f1211;
          --card: #1a1e1c;
          --foreground: #f0f3f1;
          --danger: #f3a3ac;
        }
      }
      body {
        margin: 0;
        padding: 2rem 1rem;
        background: var(--background);
        color: var(--foreground);
        font-family: system-ui, sans-serif;
        line-height: 1.5;
      }
      main {
        max-width: 26rem;
        margin: auto;
        overflow-wrap: anywhere;
      }
      h1 {
        font-size: 1.5rem;
        line-height: 1.25;
      }
      ul {
        padding: 1.25rem;
        border-radius: 1.25rem;
        background: var(--card);
        list-style: none;
      }
      li:first-child {
        font-weight: 600;
      }
      button {
        width: 100%;
        min-height: 3.375rem;
        border: 0;
        border-radius: 1.125rem;
        background: var(--danger);
        color: var(--card);
        font: inherit;
        font-weight: 600;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{{ heading }}</h1>
      {% if details %}
      <ul>
        {% for detail in details %}
        <li>{{ detail }}</li>
        {% endfor %}
      </ul>
      {% endif %} {% if message %}
      <p>{{ message }}</p>
      {% endif %} {% if button_label %}
      <form method="post"><button>{{ button_label }}</button></form>
      {% endif %}
    </main>
  </body>
</html>
