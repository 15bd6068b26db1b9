/* Tokens and elements that the public pages and the console share. */

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  font-display: swap;
  src: url('vendor/fonts/PlusJakartaSans_500Medium.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  font-display: swap;
  src: url('vendor/fonts/PlusJakartaSans_600SemiBold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('vendor/fonts/PlusJakartaSans_700Bold.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 500;
  font-display: swap;
  src: url('vendor/fonts/JetBrainsMono_500Medium.ttf');
}

:root {
  color-scheme: light;
  --background: #ffffff;
  --surface-variant: #f4f6f5;
  --divider: #e6eae8;
  --outline-variant: #cdd3d0;
  --outline: #858e89;
  --text-primary: #0f1311;
  --text-secondary: #3a423e;
  --text-tertiary: #646d68;
  --primary: #19d97a;
  --on-primary: #04140b;
  --positive: #007a45;
  --negative: #c2410c;
  --premium: #8a6100;
}
@media (prefers-color-scheme: dark) {
  :root:not([data-theme]) {
    color-scheme: dark;
    --background: #000000;
    --surface-variant: #141716;
    --divider: #1f2422;
    --outline-variant: #363d39;
    --outline: #66706a;
    --text-primary: #eef1ef;
    --text-secondary: #bac2bd;
    --text-tertiary: #8c9690;
    --positive: #19d97a;
    --negative: #ff7a45;
    --premium: #f2c14e;
  }
}
/* A page inside the app follows the app's theme instead of the system's. */
:root[data-theme='dark'] {
  color-scheme: dark;
  --background: #000000;
  --surface-variant: #141716;
  --divider: #1f2422;
  --outline-variant: #363d39;
  --outline: #66706a;
  --text-primary: #eef1ef;
  --text-secondary: #bac2bd;
  --text-tertiary: #8c9690;
  --positive: #19d97a;
  --negative: #ff7a45;
  --premium: #f2c14e;
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font:
    500 15px/22px 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  letter-spacing: -0.15px;
  overflow-wrap: break-word;
}
h1 {
  margin: 0 0 8px;
  font-size: 30px;
  line-height: 36px;
  letter-spacing: -1.1px;
}
h2,
h3 {
  margin: 28px 0 12px;
  font-size: 19px;
  line-height: 24px;
  letter-spacing: -0.4px;
}
a {
  color: var(--positive);
}
:focus-visible {
  outline: 2px solid var(--positive);
  outline-offset: 2px;
}

.page {
  max-width: 680px;
  margin: 0 auto;
  padding: 24px 20px 56px;
}
.page-narrow {
  max-width: 420px;
  padding-top: 12vh;
}
.page > .brand {
  margin: 0 0 32px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: inherit;
  font-size: 22px;
  font-weight: 700;
  letter-spacing: -0.7px;
  text-decoration: none;
}
.brand img {
  width: 32px;
  height: 32px;
}
.prose {
  color: var(--text-secondary);
  font-size: 17px;
  line-height: 27px;
}
.prose :is(h2, h3, strong) {
  color: var(--text-primary);
}
.muted,
.caption,
.overline {
  color: var(--text-tertiary);
}
.caption {
  font-size: 13px;
  line-height: 18px;
}
.overline {
  font-size: 12px;
  font-weight: 700;
  line-height: 16px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.mono {
  font-family: 'JetBrains Mono', monospace;
}

.button,
.button-outline,
.button-text {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: none;
  color: var(--text-primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button {
  background: var(--primary);
  color: var(--on-primary);
}
.button-outline {
  border-color: var(--outline-variant);
}
.button-text {
  padding: 0 8px;
  color: var(--text-secondary);
}
.button-danger {
  color: var(--negative);
}
.button.button-danger {
  background: var(--negative);
  color: var(--background);
}
:is(.button, .button-outline, .button-text):hover {
  opacity: 0.85;
}
:is(.button, .button-outline, .button-text):disabled {
  opacity: 0.4;
  cursor: default;
}

.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  max-width: 760px;
  margin-top: 20px;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}
.field > label {
  font-weight: 700;
}
.field-inline {
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 10px;
}
.field-inline > input {
  order: -1;
}
.field-inline > p {
  grid-column: 2;
}
.field-hint,
.field-error {
  margin: 0;
  color: var(--text-tertiary);
  font-size: 13px;
  line-height: 18px;
}
.field-error {
  color: var(--negative);
  font-weight: 600;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
textarea {
  min-height: 96px;
  resize: vertical;
}
input:is([type='checkbox'], [type='radio']) {
  width: 20px;
  min-height: 20px;
  margin: 0;
  accent-color: var(--positive);
}
[aria-invalid='true'] {
  border-color: var(--negative);
}

.notice {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 12px 16px;
  border-left: 3px solid var(--outline);
  border-radius: 12px;
  background: var(--surface-variant);
}
.notice-success {
  border-color: var(--positive);
}
.notice-warning {
  border-color: var(--premium);
}
.notice-danger {
  border-color: var(--negative);
}
