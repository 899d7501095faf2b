<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Octavo</title>
    <link rel="icon" href="{{ url_for('.static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('.static', filename='page.css') }}" />
  </head>
  <body>
    <header>
      <img src="{{ url_for('.static', filename='logo.svg') }}" alt="" width="28" height="28" />
      Octavo
    </header>
    <nav>
      {% for path, label in navigation_labels.items() %}
      <a href="{{ path }}" aria-current="{{ 'page' if path == request.path else 'false' }}">
        {{ label }}
      </a>
      {% endfor %}
    </nav>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      Octavo is run by {{ operator.name }}. Contact:
      <a href="mailto:{{ operator.contact_email }}">{{ operator.contact_email }}</a>
    </footer>
  </body>
</html>
