/* Keeps the caret and a focused field clear of the pinned buttons. */
html {
  scroll-padding-bottom: 88px;
}

.article-form {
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
  z-index: 2;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
  background: var(--background);
}
.editor-columns .article-cover {
  margin: 0;
  border-radius: 12px;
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
  table-layout: fixed;
}

.article-cell {
  display: flex;
  align-items: center;
  gap: 14px;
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
@media (max-width: 1000px) {
  .levels tr {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-items: start;
    gap: 0;
  }
}
@media (max-width: 600px) {
  .editor-actions > button {
    flex: 1 1 40%;
    padding: 0 8px;
  }
}
