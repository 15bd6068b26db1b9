/* Restyles Trix with Garita's tokens. */

.field trix-editor {
  min-height: 320px;
  padding: 14px;
  border-color: var(--outline);
  border-radius: 0 0 12px 12px;
  border-top: 0;
  font-size: 17px;
  line-height: 27px;
}
.field trix-editor > :first-child {
  margin-top: 0;
}
.field trix-editor blockquote {
  margin: 16px 0;
  padding-left: 14px;
  border-left: 3px solid var(--outline-variant);
}
.field trix-toolbar {
  position: sticky;
  top: 0;
  z-index: 1;
  margin-bottom: -6px;
  padding: 4px;
  border: 1px solid var(--outline);
  border-bottom-color: var(--divider);
  border-radius: 12px 12px 0 0;
  background: var(--surface-variant);
}
.field-invalid :is(trix-editor, trix-toolbar) {
  border-color: var(--negative);
}
.field:has(trix-editor:focus) :is(trix-editor, trix-toolbar) {
  border-color: var(--positive);
}

.field trix-toolbar .trix-button-row {
  flex-wrap: wrap;
  justify-content: flex-start;
}
.field trix-toolbar .trix-button-group {
  margin: 0;
  border: 0;
}
.field trix-toolbar :is(.trix-button-group--file-tools, .trix-button--icon-code) {
  display: none;
}
.field trix-toolbar .trix-button {
  height: 36px;
  border: 0;
  border-radius: 8px;
  color: var(--text-primary);
}
.field trix-toolbar .trix-button--icon {
  width: 36px;
  max-width: none;
}
.field trix-toolbar .trix-button--icon::before {
  inset: 7px;
  /* Trix draws its icons in black. */
  filter: var(--light, none) var(--dark, invert(1));
}
.field trix-toolbar .trix-button--icon:not(:disabled)::before {
  opacity: 0.8;
}
.field trix-toolbar .trix-button:is(.trix-active, :hover:not(:disabled)) {
  background: var(--outline-variant);
}

.field trix-toolbar .trix-dialog {
  top: 8px;
  padding: 10px;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  background: var(--surface-variant);
  box-shadow: 0 8px 24px rgb(0 0 0 / 15%);
  font-size: inherit;
}
.field trix-toolbar .trix-dialog__link-fields {
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.field trix-toolbar .trix-input--dialog {
  min-width: 200px;
  margin: 0;
  border-color: var(--outline);
  border-radius: 12px;
  background: var(--background);
}
.field trix-toolbar .trix-button--dialog {
  width: auto;
  font-weight: 700;
}
