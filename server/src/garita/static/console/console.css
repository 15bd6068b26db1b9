@import 'menu.css';
@import 'fields.css';
@import 'tables.css';

.console {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
}
.console > main {
  grid-column: 2;
  width: 100%;
  max-width: 1180px;
  margin: 0 auto;
  padding: 32px 40px 64px;
}
.console > main > .notice {
  margin-bottom: 16px;
}
.console > main:has(> .form:not(.article-form)) > .notice {
  max-width: 760px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  margin: -24px 0 -4px;
  color: var(--text-tertiary);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}
.back-link:hover {
  color: var(--text-primary);
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 20px;
}
.page-header p {
  margin: 0;
}
.page-header > div {
  min-width: 0;
}
.page-header > :first-child {
  flex: 1 1 200px;
}
.page-header .actions:empty {
  display: none;
}
.page-header .badge {
  margin-right: 6px;
}
.toolbar,
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.toolbar {
  margin-bottom: 12px;
}
.toolbar input {
  flex: 1 1 160px;
  max-width: 320px;
}
.toolbar select {
  width: auto;
}
.pagination {
  margin-top: 16px;
}
.pagination .caption {
  margin-right: auto;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
  gap: 12px;
}
.tile {
  display: grid;
  align-content: start;
  gap: 4px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface-variant);
  color: inherit;
  text-decoration: none;
}
.tile:hover,
a.stat:hover {
  background: var(--divider);
}
.tile i {
  margin-bottom: 6px;
  color: var(--positive);
  font-size: 22px;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 12px;
  margin-bottom: 16px;
}
.stat {
  display: grid;
  align-content: space-between;
  gap: 4px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  color: inherit;
  text-decoration: none;
}
.stat strong {
  font-size: 30px;
  line-height: 36px;
  letter-spacing: -1.1px;
}
.snapshot {
  max-width: 760px;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 56px 20px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  color: var(--text-secondary);
  text-align: center;
}
.empty > i {
  width: 64px;
  border-radius: 20px;
  background: var(--surface-variant);
  color: var(--positive);
  font-size: 30px;
  line-height: 64px;
}
.empty p {
  margin: 0;
}

/* Flash.info carries a secret to copy. */
.notice-primary span {
  font-family: 'JetBrains Mono', monospace;
  overflow-wrap: anywhere;
  user-select: all;
}
.quoted-text {
  max-width: 760px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.badge {
  display: inline-block;
  padding: 0 10px;
  border: 1px solid var(--outline-variant);
  border-radius: 999px;
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.badge-positive {
  border-color: currentColor;
  color: var(--positive);
}
.badge-warning {
  border-color: currentColor;
  color: var(--premium);
}
.badge-danger {
  border-color: currentColor;
  color: var(--negative);
}

#confirmation {
  width: 440px;
  padding: 24px;
  border: 1px solid var(--outline-variant);
  border-radius: 28px;
  background: var(--background);
  color: inherit;
}
#confirmation h2 {
  margin: 0;
}
#confirmation p {
  margin: 8px 0 24px;
  color: var(--text-secondary);
}
#confirmation .actions {
  justify-content: flex-end;
}
::backdrop {
  background: rgb(0 0 0 / 55%);
}

@media (max-width: 800px) {
  .console {
    display: block;
  }
  .console > main {
    padding: 24px 20px 48px;
  }
  .toolbar input {
    max-width: none;
  }
  .toolbar:has(select) input {
    flex-basis: 100%;
  }
  .toolbar select {
    flex: 1;
    min-width: 0;
  }
  .tiles {
    grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  }
  .tile .caption {
    display: none;
  }
}
