.day-row th {
  padding-top: 28px;
  color: var(--text-primary);
  font-size: 16px;
  font-weight: 700;
}
kbd {
  padding: 1px 6px;
  border: 1px solid var(--outline-variant);
  border-radius: 6px;
  font: inherit;
  font-weight: 700;
}

.importance {
  display: inline-flex;
  gap: 3px;
}
.importance i {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--outline-variant);
}
.importance .is-filled {
  background: var(--text-primary);
}

.week-toolbar strong {
  margin-right: auto;
  font-size: 19px;
  letter-spacing: -0.4px;
}
.week-toolbar input {
  width: 160px;
}

.due-group {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface-variant);
  color: inherit;
  text-decoration: none;
}
.due-group strong {
  display: block;
  margin-top: 4px;
  font-size: 24px;
  line-height: 28px;
  letter-spacing: -0.7px;
}

.release-form {
  display: grid;
  gap: 16px;
}
.release-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) repeat(3, 96px) 170px;
  align-items: start;
  gap: 12px 16px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface-variant);
}
.release-title {
  display: grid;
  gap: 8px;
  font-size: 19px;
  letter-spacing: -0.4px;
}
.release-row dl {
  margin: 0;
}
.release-row dt {
  color: var(--text-tertiary);
  font-size: 13px;
  line-height: 18px;
}
.release-row dd {
  margin: 17px 0 0;
  font-size: 19px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
.release-actual {
  display: grid;
  gap: 4px;
}
.release-actual input {
  font-size: 19px;
  font-weight: 700;
}
.release-summary,
.release-row .field-error {
  grid-column: 1 / -1;
}
.release-row .field-error {
  font-size: 15px;
  text-align: right;
}
.release-summary input:not([tabindex]) {
  border-color: var(--outline-variant);
}

@media (hover: none) {
  .keyboard-hint {
    display: none;
  }
}
@media (max-width: 1000px) {
  .day-row {
    padding-top: 0;
  }
  .week-toolbar strong {
    width: 100%;
  }
  .release-row {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
  .release-title,
  .release-actual {
    grid-column: 1 / -1;
  }
  .release-row dd {
    margin-top: 0;
  }
}
