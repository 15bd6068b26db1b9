/* Keeps the caret and a focused field clear of the pinned buttons. */
html {
  scroll-padding-bottom: 88px;
}

.console .form {
  max-width: none;
}
.editor-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 280px;
  gap: 20px 32px;
}
.editor-column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
}
.editor-actions {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
  background: var(--background);
}
.editor-columns .article-cover {
  margin: 0;
  border-radius: 12px;
}
.page-header .badge {
  margin-right: 6px;
}
.field-invalid trix-editor {
  border-color: var(--negative);
}
#title {
  font-size: 19px;
  font-weight: 700;
}

.levels summary {
  padding: 11px 0;
  font-weight: 700;
  cursor: pointer;
}
.levels :is(th, td) {
  padding: 4px 8px 4px 0;
  border: 0;
  vertical-align: top;
}
.levels table {
  min-width: 520px;
  table-layout: fixed;
}

.article-cell {
  display: flex;
  align-items: center;
  gap: 14px;
  min-width: 280px;
}
.article-cell > :first-child {
  flex: none;
  width: 52px;
  height: 52px;
  border-radius: 12px;
  background: var(--surface-variant);
  object-fit: cover;
}
.article-cell > i {
  color: var(--text-tertiary);
  font-size: 22px;
  line-height: 52px;
  text-align: center;
}
.article-cell p {
  margin: 2px 0 0;
}
.article-date {
  white-space: nowrap;
}

.article-preview {
  max-width: 430px;
}
.article-preview > .notice {
  margin-bottom: 20px;
}

@media (max-width: 1100px) {
  .editor-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
