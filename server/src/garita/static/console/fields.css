.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 20px;
}

select {
  padding-right: 36px;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%23858e89' stroke-width='2.5' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E")
    right 12px center / 16px no-repeat var(--background);
  text-overflow: ellipsis;
  appearance: none;
}

progress {
  width: 100%;
  accent-color: var(--positive);
}

/* A submitted button takes no second click, which would repeat the save. */
button[aria-busy] {
  opacity: 0.5;
  pointer-events: none;
}

/* pickers.js lays a caption over the native input, which still takes the clicks and the keys. */
.picker {
  position: relative;
}
.picker input {
  display: block;
  height: 44px;
}
.picker span {
  position: absolute;
  inset: 2px 12px 2px 2px;
  padding-left: 13px;
  overflow: hidden;
  border-radius: 10px;
  background: var(--background);
  line-height: 40px;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
}
.date-picker span {
  right: 38px;
}
.date-picker input:focus + span {
  display: none;
}
.file-picker input {
  color: transparent;
  cursor: pointer;
}
.file-picker span {
  padding-left: 5px;
}
.file-picker span::before {
  content: 'Elegir archivo';
  margin-right: 10px;
  padding: 6px 12px;
  border-radius: 8px;
  background: var(--divider);
  color: var(--text-primary);
  font-size: 14px;
  font-weight: 700;
}
