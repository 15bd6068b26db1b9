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

/*
 * Each token holds its light value, then its dark one. A switch set to `initial` yields its value,
 * and an empty switch yields nothing. light-dark() would not do: the chart reads these as colours.
 */
:root {
  color-scheme: var(--light, light) var(--dark, dark);
  --light: initial;
  --dark: ;
  --background: var(--light, #ffffff) var(--dark, #000000);
  --surface-variant: var(--light, #f4f6f5) var(--dark, #141716);
  --divider: var(--light, #e6eae8) var(--dark, #1f2422);
  --outline-variant: var(--light, #cdd3d0) var(--dark, #363d39);
  --outline: var(--light, #858e89) var(--dark, #66706a);
  --text-primary: var(--light, #0f1311) var(--dark, #eef1ef);
  --text-secondary: var(--light, #3a423e) var(--dark, #bac2bd);
  --text-tertiary: var(--light, #646d68) var(--dark, #8c9690);
  --primary: #19d97a;
  --on-primary: #04140b;
  --positive: var(--light, #007a45) var(--dark, #19d97a);
  --negative: var(--light, #c2410c) var(--dark, #ff7a45);
  --premium: var(--light, #8a6100) var(--dark, #f2c14e);
}
@media (prefers-color-scheme: dark) {
  :root:not([data-theme]) {
    --light: ;
    --dark: initial;
  }
}
/* A page inside the app follows the app's theme instead of the system's. */
:root[data-theme='dark'] {
  --light: ;
  --dark: initial;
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
.page-links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  margin-top: 40px;
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}
.page-links a {
  padding: 12px 0;
  color: var(--text-tertiary);
  font-size: 13px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.prose + .actions {
  margin-top: 24px;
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
/* iOS zooms in on a focused field whose text is smaller. */
@media (pointer: coarse) {
  input,
  select,
  textarea {
    font-size: 16px;
  }
}
::placeholder {
  color: var(--text-tertiary);
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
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
  outline-color: var(--negative);
}

.notice {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  margin: 0;
  padding: 12px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--surface-variant);
}
.notice-success {
  --tone: var(--positive);
}
.notice-warning {
  --tone: var(--premium);
}
.notice-danger {
  --tone: var(--negative);
}
:is(.notice-success, .notice-warning, .notice-danger) {
  border-color: color-mix(in srgb, var(--tone) 45%, transparent);
  background: color-mix(in srgb, var(--tone) 8%, transparent);
}
