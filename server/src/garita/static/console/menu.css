/* A sidebar on a wide window, and a popover under the top bar's button on a narrow one. */

.sidebar {
  position: sticky;
  inset: 0 auto auto 0;
  display: flex;
  flex-direction: column;
  width: auto;
  height: 100dvh;
  margin: 0;
  padding: 0;
  border: 0;
  border-right: 1px solid var(--divider);
  background: var(--background);
  color: inherit;
}
.sidebar .brand {
  padding: 20px 24px 12px;
}
.top-bar {
  display: none;
}

.menu {
  flex: 1;
  padding: 0 12px 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.menu :is(a, summary) {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 30px;
  padding: 0 12px;
  border-radius: 10px;
  outline-offset: -2px;
}
.menu summary {
  justify-content: space-between;
  margin-top: 4px;
  list-style: none;
  cursor: pointer;
}
.menu summary::-webkit-details-marker {
  display: none;
}
.menu [open] > summary i {
  rotate: 90deg;
}
.menu a {
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}
.menu a i {
  font-size: 18px;
}
.menu :is(a, summary):is(:hover, [aria-current]) {
  background: var(--surface-variant);
}
.menu a[aria-current] {
  color: var(--positive);
}

.sign-out {
  padding: 12px 16px;
  border-top: 1px solid var(--divider);
}
.sign-out p {
  margin: 0 9px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.sign-out button {
  min-height: 28px;
  font-size: 14px;
}

@media (max-width: 800px) {
  .top-bar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 8px 12px 8px 20px;
    border-bottom: 1px solid var(--divider);
  }
  .top-bar i {
    font-size: 20px;
  }
  .sidebar {
    position: fixed;
    width: 264px;
  }
  .sidebar:not(:popover-open) {
    display: none;
  }
  .menu :is(a, summary),
  .sign-out button {
    min-height: 44px;
  }
}
