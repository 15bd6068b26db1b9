.console {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
}
.console > main {
  max-width: 1180px;
  padding: 32px 40px 64px;
}
.console > main > .notice {
  margin-bottom: 16px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  padding: 24px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--divider);
}
.sidebar .brand {
  padding: 0 12px;
}
.sidebar .overline {
  margin: 16px 12px 4px;
}
.sidebar > a:not(.brand) {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 5px 12px;
  border-radius: 12px;
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}
.sidebar > a i {
  font-size: 18px;
}
.sidebar > a:not(.brand):is(:hover, [aria-current]) {
  background: var(--surface-variant);
}
.sidebar > a:not(.brand)[aria-current] {
  color: var(--positive);
}
.sign-out {
  margin-top: auto;
  padding: 16px 4px 0;
}
.sign-out p {
  margin: 0 8px;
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
.actions,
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
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 20px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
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
.tile i {
  margin-bottom: 6px;
  color: var(--positive);
  font-size: 22px;
}

.table-frame {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 12px 16px 12px 0;
  border-bottom: 1px solid var(--divider);
  text-align: left;
}
td {
  color: var(--text-secondary);
}
th {
  color: var(--text-tertiary);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.row-link {
  color: var(--text-primary);
  font-weight: 700;
  text-decoration: none;
}
.row-link:hover {
  color: var(--positive);
}
.row-action {
  padding: 0;
  text-align: right;
}
.empty {
  padding: 48px 20px;
  border-radius: 20px;
  background: var(--surface-variant);
  color: var(--text-tertiary);
  text-align: center;
}

.quoted-text {
  max-width: 760px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.badge {
  padding: 2px 10px;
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

input[type='file']::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
  font-weight: 700;
}

.field trix-editor {
  min-height: 320px;
  padding: 14px;
  border-color: var(--outline);
  border-radius: 12px;
  font-size: 17px;
  line-height: 27px;
}
.field trix-editor > :first-child {
  margin-top: 0;
}
.field trix-toolbar .trix-button-group {
  margin-bottom: 4px;
  overflow: hidden;
  border-color: var(--outline-variant);
  border-radius: 12px;
  background: #ffffff;
}
.field trix-toolbar .trix-button {
  border-bottom: 0;
}
.field trix-toolbar :is(.trix-button-group--file-tools, .trix-button--icon-code) {
  display: none;
}
.field trix-toolbar .trix-dialog input {
  width: auto;
  min-height: 0;
  color: #0f1311;
}

@media (max-width: 800px) {
  .console {
    display: block;
  }
  .console > main {
    padding: 20px;
  }
  .sidebar {
    position: static;
    flex-direction: row;
    align-items: center;
    height: auto;
    padding: 8px;
    overflow-x: auto;
    border-right: 0;
    border-bottom: 1px solid var(--divider);
    white-space: nowrap;
  }
  .sidebar .overline,
  .sign-out p {
    display: none;
  }
  .sign-out {
    margin: 0;
    padding: 0;
  }
}
