/* What happens around a form's submission. Pages opt in with data attributes. */

// A form that shows an error holds the input of a refused save.
let hasUnsavedChanges = document.querySelector('[data-warn-unsaved] [role=alert]') !== null;
let confirmedButton = null;

function markUnsaved({ target }) {
  if (target.closest('[data-warn-unsaved]')) hasUnsavedChanges = true;
}

function requestConfirmation(button) {
  const dialog = document.getElementById('confirmation');
  dialog.querySelector('h2').textContent = button.dataset.confirm;
  dialog.querySelector('p').textContent = button.dataset.confirmDetail;
  const acceptButton = dialog.querySelector('[data-accept]');
  acceptButton.textContent = button.textContent;
  acceptButton.onclick = () => {
    dialog.close();
    confirmedButton = button;
    button.form.requestSubmit(button);
    confirmedButton = null;
  };
  dialog.querySelector('[data-dismiss]').onclick = () => dialog.close();
  dialog.showModal();
}

document.addEventListener('input', markUnsaved);
document.addEventListener('trix-change', markUnsaved);

document.addEventListener('change', ({ target }) => {
  if (target.matches('[data-submit-on-change]')) target.form.requestSubmit();
});

document.addEventListener('submit', (event) => {
  const button = event.submitter;
  if (button?.dataset.confirm && button !== confirmedButton) {
    event.preventDefault();
    requestConfirmation(button);
  } else if (button?.formTarget !== '_blank') {
    hasUnsavedChanges = false;
    button?.setAttribute('aria-busy', 'true');
  }
});

// The back button can restore the page as it was during a submission.
window.addEventListener('pageshow', () => {
  document.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges) event.preventDefault();
});
