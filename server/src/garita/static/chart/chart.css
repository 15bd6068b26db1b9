h1,
p,
dl,
dd {
  margin: 0;
}

html,
body {
  height: 100%;
  overflow: hidden;
}

body {
  /* The library writes the last price in white on the usual dark orange, and in black on this. */
  --negative: var(--light, #c2410c) var(--dark, #ff9466);

  container-type: inline-size;
  display: flex;
  flex-direction: column;
  font-size: calc(13px * var(--font-scale));
  line-height: calc(18px * var(--font-scale));
  touch-action: pan-x pan-y;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

#legend {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  padding: 4px 20px 8px;
}

/* Four six-digit prices need this width, measured in the body's scaled font size. */
@container (width < 21em) {
  #legend {
    grid-template-columns: repeat(2, 1fr);
  }
}

#legend dt {
  color: var(--text-tertiary);
  font-size: calc(12px * var(--font-scale));
}

#legend dd {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

#legend dd:empty::before {
  content: '–';
}

#plot {
  position: relative;
  flex: 1;
  min-height: 0;
}

#chart,
.state {
  position: absolute;
  inset: 0;
}

#plot:not([data-state='ready']) #chart {
  visibility: hidden;
}

.state {
  display: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 0 20px;
  text-align: center;
}

#plot[data-state='loading'] [data-state='loading'],
#plot[data-state='empty'] [data-state='empty'],
#plot[data-state='error'] [data-state='error'] {
  display: flex;
}

.state[data-state='loading'] {
  inset: 8px 20px;
  border-radius: 20px;
  background: var(--surface-variant);
}

.state svg {
  width: 96px;
  margin-bottom: 8px;
  fill: var(--surface-variant);
  stroke: var(--positive);
  stroke-width: 2.5;
  stroke-linecap: round;
}

.state h1 {
  font-size: calc(19px * var(--font-scale));
  line-height: calc(24px * var(--font-scale));
  letter-spacing: -0.4px;
}

.state p {
  color: var(--text-tertiary);
  font-size: calc(15px * var(--font-scale));
  line-height: calc(22px * var(--font-scale));
}

[data-layout='compact'] .state svg {
  display: none;
}

#retry {
  margin-top: 8px;
  padding: 0 24px;
  border: 1px solid var(--positive);
  border-radius: 18px;
  color: var(--positive);
  font-size: calc(15px * var(--font-scale));
}

#release-menu {
  position: absolute;
  z-index: 3;
  /* Above the markers, so that the click which follows a tap does not land on an item. */
  inset: auto 20px 76px;
  max-height: calc(100% - 76px);
  overflow-y: auto;
  padding: 0 16px;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  background: var(--background);
}

#release-menu button {
  display: block;
  width: 100%;
  padding: 10px 0;
  font-size: calc(15px * var(--font-scale));
  text-align: left;
}

#release-menu button + button {
  border-top: 1px solid var(--divider);
}

#release-menu small {
  display: block;
  color: var(--text-tertiary);
  font-size: calc(13px * var(--font-scale));
  font-weight: 500;
}

/* For screen readers only. */
#release-links {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

#timeframes {
  display: flex;
  padding: 8px clamp(6px, 50vw - 180px, 16px) 4px;
}

#timeframes button {
  flex: 1;
  color: var(--text-secondary);
}

#timeframes span {
  display: block;
  padding: 7px 0;
  border: 1px solid transparent;
  border-radius: 999px;
}

#timeframes [aria-pressed='true'] span {
  border-color: var(--positive);
  color: var(--positive);
}

footer {
  padding: 4px 20px 8px;
  color: var(--text-tertiary);
  font-size: 10px;
  line-height: 14px;
  text-align: center;
}

footer span {
  white-space: nowrap;
}

footer a {
  color: inherit;
}

[data-layout='compact'] :is(#legend, #timeframes, footer span, .full-only) {
  display: none;
}

[data-layout='compact'] footer {
  padding-bottom: 0;
  text-align: left;
}
