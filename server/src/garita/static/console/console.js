/* Behaviour that console pages opt in to with data attributes. */

const MEGABYTE = 1024 * 1024;
// A form that shows an error holds the input of a refused save.
let hasUnsavedChanges = document.querySelector('[data-warn-unsaved] [role=alert]') !== null;

function validateFileSize(input) {
  const maxSize = Number(input.dataset.maxSize);
  const isTooLarge = [...input.files].some((file) => file.size > maxSize);
  input.setCustomValidity(
    isTooLarge ? `El archivo supera el máximo de ${maxSize / MEGABYTE} MB.` : '',
  );
  input.reportValidity();
}

function markUnsaved({ target }) {
  if (target.closest('[data-warn-unsaved]')) hasUnsavedChanges = true;
}

document.addEventListener('input', markUnsaved);
document.addEventListener('trix-change', markUnsaved);

document.addEventListener('change', ({ target }) => {
  if (target.matches('[data-max-size]')) validateFileSize(target);
  if (target.matches('[data-submit-on-change]')) target.form.requestSubmit();
});

document.addEventListener('submit', (event) => {
  const question = event.submitter?.dataset.confirm ?? event.target.dataset.confirm;
  if (question && !window.confirm(question)) {
    event.preventDefault();
  } else if (event.submitter?.formTarget !== '_blank') {
    hasUnsavedChanges = false;
  }
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges) event.preventDefault();
});
