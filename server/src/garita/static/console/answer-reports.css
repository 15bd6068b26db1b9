.report {
  display: grid;
  gap: 12px;
  max-width: 760px;
  padding: 20px 0;
  border-top: 1px solid var(--divider);
}
.report > * {
  margin: 0;
}
.report header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.report-question {
  font-size: 16px;
  line-height: 21px;
  overflow-wrap: anywhere;
}
.report-answer {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface-variant);
  color: var(--text-secondary);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
