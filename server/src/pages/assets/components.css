.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 20px 0;
  font-size: 1.125rem;
  font-weight: 600;
}

.logo {
  display: grid;
  place-content: center;
  gap: 3px;
  width: 32px;
  height: 32px;
  border-radius: 9px;
  background: var(--accent);
}

.logo::before,
.logo::after {
  width: 16px;
  height: 3.5px;
  border-radius: 2px;
  background: var(--on-accent);
  content: '';
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.card .icon {
  margin-top: calc(0.5lh - 0.625rem);
  color: var(--accent);
}

.card.removals .icon {
  color: var(--danger);
}

dt {
  font-weight: 600;
}

dd {
  margin-top: -10px;
  color: var(--text-secondary);
}

dd + dt {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.note,
.notice {
  display: flex;
  gap: 10px;
}

.notice,
.note.secondary,
.note.error {
  font-size: 0.875rem;
  line-height: 1.25rem;
}

.note.error {
  color: var(--danger);
}

.notice {
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--premium-soft);
  color: var(--premium);
}

.notice a {
  color: inherit;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 54px;
  padding: 8px 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.primary,
.button.danger {
  border: 0;
  color: var(--on-accent);
  font-size: 1.0625rem;
}

.button.primary {
  background: var(--accent);
}

.button.danger {
  background: var(--danger);
}

.button:hover {
  opacity: 0.92;
}

.button:active,
.button:disabled {
  opacity: 0.75;
}

form .label {
  margin: 8px 0 -4px;
}

input {
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

input:focus-visible {
  outline-offset: -1px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 440px;
  margin: auto;
  padding-bottom: 48px;
  text-align: center;
  text-wrap: balance;
}

.empty-state .button,
.empty-state .notice {
  margin-top: 8px;
}

.cell-grid {
  display: grid;
  grid-template: repeat(3, 36px) / repeat(3, 64px);
  gap: 6px;
  margin-bottom: 16px;
}

.cell-grid span {
  border-radius: 8px;
  background: var(--surface-muted);
}

.cell-grid .active-cell {
  display: grid;
  place-content: center;
  border: 2px solid var(--accent);
  background: var(--surface);
  color: var(--accent);
  font-size: 13px;
  font-weight: 700;
}

.icon-tile {
  display: grid;
  place-content: center;
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 18px;
  background: var(--accent-soft);
  color: var(--accent);
}

.icon-tile .icon {
  width: 32px;
  height: 32px;
}
