:root {
  --background: #f6f7f4;
  --surface: #ffffff;
  --surface-muted: #ebeee8;
  --surface-raised: #ffffff;
  --border: #dfe3dc;
  --text: #121a16;
  --text-secondary: #55615a;
  --accent: #0b7a53;
  --on-accent: #ffffff;
  --accent-soft: #e1f3ea;
  --danger: #c0312b;
  --premium: #7a4f00;
  --premium-soft: #fff3d6;
  --sheets: #1859b8;
  --sheets-soft: #e4efff;
  --numbers: #9a4a06;
  --numbers-soft: #ffebd6;
  --code-surface: #10201a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1210;
    --surface: #161d1a;
    --surface-muted: #212a26;
    --surface-raised: #36423c;
    --border: #2a3530;
    --text: #eef3f0;
    --text-secondary: #9daca4;
    --accent: #3dd598;
    --on-accent: #06251a;
    --accent-soft: #123326;
    --danger: #ff8a80;
    --premium: #ffd58a;
    --premium-soft: #33280f;
    --sheets: #8ec5ff;
    --sheets-soft: #14283f;
    --numbers: #ffbe7d;
    --numbers-soft: #38240f;
    --code-surface: #14261f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 680px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
form,
article {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  flex: 1;
  padding-top: 12px;
}

h1,
h2 {
  font-size: 1.375rem;
  line-height: 1.27;
  letter-spacing: -0.01em;
}

h2 {
  margin-top: 20px;
}

.title {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.secondary {
  color: var(--text-secondary);
}

.label {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

article {
  line-height: 1.55;
}

a,
strong {
  font-weight: 600;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 24px 0 12px;
}

footer a {
  padding: 12px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
  line-height: 20px;
}

@media (min-width: 720px) {
  body {
    padding-top: 32px;
  }

  main {
    padding-top: 32px;
  }

  main,
  form {
    gap: 16px;
  }

  h1 {
    font-size: 1.875rem;
    line-height: 1.2;
  }
}
