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
.no-wrap {
  white-space: nowrap;
}
.row-title,
.row-link {
  color: var(--text-primary);
}
.row-link {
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
.row-action .button-danger:not(:hover, :focus-visible) {
  color: var(--text-tertiary);
}
.rise {
  color: var(--positive);
}
.fall {
  color: var(--negative);
}

/* Each row becomes a block: its title, then the other cells, each after its data-label. */
@media (max-width: 1000px) {
  table,
  tbody {
    display: block;
  }
  thead {
    display: none;
  }
  tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 14px;
    padding: 12px 0;
    border-bottom: 1px solid var(--divider);
  }
  th,
  td {
    min-width: 0;
    padding: 0;
    border: 0;
    font-size: 14px;
  }
  td[data-label]:not(.row-title)::before {
    content: attr(data-label) ': ';
    color: var(--text-tertiary);
    font-size: 13px;
  }
  .row-title {
    order: -1;
    width: 100%;
    font-size: 16px;
  }
  .row-action {
    margin-left: auto;
  }
  .row-action button {
    margin: -10px 0;
    padding-right: 0;
  }
}
