/* The colors match the app's design tokens. */
:root {
  color-scheme: light dark;
  --background: #f6f8fa;
  --surface: #ffffff;
  --border: #d8e0e6;
  --text: #101820;
  --text-secondary: #3f4d58;
  --text-muted: #5a6874;
  --accent: #0369a1;
  --on-accent: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101418;
    --surface: #151c22;
    --border: #26313a;
    --text: #f7fafc;
    --text-secondary: #b8c4cc;
    --text-muted: #8d9aa5;
    --accent: #7dd3fc;
    --on-accent: #0a1117;
  }
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 24px 20px 32px;
  background: var(--background);
  color: var(--text-secondary);
  font:
    1rem/1.55 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 800;
}

/* The logo's colors are drawn for a dark ground. */
header img {
  padding: 8px;
  border-radius: 12px;
  background: #101418;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 20px;
}

nav a,
.button {
  display: inline-block;
  padding: 10px 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

nav a[aria-current='page'],
.button {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

a {
  color: var(--accent);
}

h1,
h2,
strong,
dt {
  color: var(--text);
}

h1 {
  margin: 32px 0 16px;
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.1875rem;
}

p,
ul,
ol,
dl {
  margin: 12px 0;
}

ul,
ol {
  padding-inline-start: 24px;
}

li + li {
  margin-top: 8px;
}

li::marker {
  color: var(--accent);
  font-weight: 700;
}

.card {
  padding: 4px 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

dt {
  padding-top: 12px;
  font-weight: 600;
}

dd {
  margin: 0;
  padding-bottom: 12px;
}

dd + dt {
  border-top: 1px solid var(--border);
}

footer {
  margin-top: 48px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
  color: var(--text-muted);
  font-size: 0.875rem;
}
