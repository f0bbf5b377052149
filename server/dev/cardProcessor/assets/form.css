:root {
  --background: #ffffff;
  --surface: #f4f8f8;
  --text: #11201f;
  --text-muted: #526361;
  --primary: #40e0d0;
  --on-primary: #04302c;
  --secondary: #006d6d;
  --outline: #718583;
  --divider: #d5e0df;
  --danger: #be1235;
  --danger-container: #fde8eb;
  --success: #176b35;
  --success-container: #e1f5e7;
}

[data-theme='dark'] {
  color-scheme: dark;
  --background: #0f1415;
  --surface: #192123;
  --text: #f2f8f7;
  --text-muted: #a9bab8;
  --secondary: #5fd4cb;
  --outline: #748886;
  --divider: #2c3839;
  --danger: #ff8f9c;
  --danger-container: #3f161d;
  --success: #72d792;
  --success-container: #13331e;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}

main {
  max-width: 480px;
  margin: 0 auto;
  padding: 16px;
}

form {
  display: grid;
  gap: 16px;
}

.row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 14px;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-variant-numeric: tabular-nums;
}

input::placeholder {
  color: var(--text-muted);
}

input:focus {
  outline: 2px solid var(--secondary);
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

.field-error:not(:empty) {
  margin-top: 6px;
  color: var(--danger);
  font-size: 14px;
}

.decline {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--danger-container);
  color: var(--danger);
  font-size: 14px;
  font-weight: 600;
}

button {
  min-height: 52px;
  margin-top: 8px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
}

button:active,
button:disabled {
  opacity: 0.7;
}

.test-cards {
  margin-top: 24px;
  padding: 12px 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  color: var(--text-muted);
  font-size: 13px;
}

.test-cards dl {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px 12px;
  margin-top: 8px;
  font-variant-numeric: tabular-nums;
}

.accepted {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 48px 0;
  font-size: 18px;
  font-weight: 700;
}

.accepted svg {
  width: 72px;
  padding: 12px;
  border-radius: 50%;
  background: var(--success-container);
  fill: none;
  stroke: var(--success);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
