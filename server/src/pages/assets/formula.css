.badge {
  display: inline-block;
  margin-right: 4px;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1rem;
}

.badge.excel {
  background: var(--accent-soft);
  color: var(--accent);
}

.badge.sheets {
  background: var(--sheets-soft);
  color: var(--sheets);
}

.badge.numbers {
  background: var(--numbers-soft);
  color: var(--numbers);
}

.description {
  margin-bottom: 4px;
  white-space: pre-line;
  text-wrap: balance;
}

.description.compact {
  text-wrap: wrap;
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.4;
  letter-spacing: 0;
}

.formula-card {
  padding: 20px;
  border-radius: 18px;
  background: var(--code-surface);
}

code {
  display: block;
  color: #9db3a9;
  font:
    500 1.0625rem/1.6 'IBM Plex Mono',
    monospace;
  font-variant-ligatures: none;
  white-space: pre-wrap;
  user-select: all;
}

/* An inline block moves to the next line as a whole, and wraps inside only if it is too wide. */
.argument {
  display: inline-block;
  vertical-align: top;
  text-indent: 0;
}

code,
.argument:has(.argument) {
  padding-left: 2ch;
  text-indent: -2ch;
}

/* Deeper levels are not indented further, or they would leave no width on a phone. */
.argument .argument .argument .argument .argument {
  padding-left: 0;
  text-indent: 0;
}

/* A long chain of operations breaks after an operator, at a zero-width space that is not copied. */
.operator:not(:first-child)::after {
  content: '\200b';
}

.separator {
  margin-right: 1ch;
}

.function {
  color: #7ee2b8;
}

/* Isolation keeps a direction mark in a string from reordering the formula around it. */
.string {
  color: #ffd58a;
  unicode-bidi: isolate;
}

.number {
  color: #ffb4a1;
}

.name {
  color: #eef3f0;
}

.reference {
  color: #8ec5ff;
}

.reference[data-color='1'] {
  color: #d2b3ff;
}

.reference[data-color='2'] {
  color: #ff9ec7;
}

.toast {
  position: fixed;
  right: 20px;
  bottom: 72px;
  left: 20px;
  width: fit-content;
  margin: 0 auto;
  border-radius: 22px;
  background: var(--text);
  color: var(--background);
  font-size: 0.875rem;
  font-weight: 600;
}

.toast:not(:empty) {
  padding: 12px 20px;
}

.notation {
  grid-template-columns: repeat(auto-fit, minmax(min(240px, 100%), 1fr));
  gap: 16px;
}

.segments {
  display: flex;
  margin-top: 8px;
  border-radius: 14px;
  background: var(--surface-muted);
}

.segments a {
  flex: 1;
  border: 3px solid transparent;
  border-radius: 14px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  line-height: 38px;
  text-align: center;
  text-decoration: none;
}

.segments a:hover,
.segments a:active {
  color: var(--text);
}

.segments a[aria-current='true'] {
  background: var(--surface-raised) padding-box;
  color: var(--text);
}

@media (min-width: 720px) {
  .formula-card {
    padding: 28px;
  }

  code {
    font-size: 1.1875rem;
  }
}
