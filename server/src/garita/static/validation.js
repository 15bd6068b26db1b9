/* Shows a field's constraint error beside it, in Spanish, instead of the browser's own bubble. */

function describeError(input) {
  const { validity } = input;
  if (validity.customError) return input.validationMessage;
  if (validity.badInput) {
    return input.type === 'number' ? 'Escribe un número.' : 'La fecha está incompleta o no existe.';
  }
  if (validity.valueMissing) {
    const messagesByType = { checkbox: 'Marca la casilla para seguir.', file: 'Elige un archivo.' };
    return messagesByType[input.type] ?? 'Este campo es obligatorio.';
  }
  if (validity.typeMismatch) return 'Escribe un correo válido.';
  if (validity.tooShort) return `Escribe al menos ${input.minLength} caracteres.`;
  if (validity.tooLong) return `Escribe como máximo ${input.maxLength} caracteres.`;
  if (validity.rangeUnderflow) return `Debe ser ${input.min} o más.`;
  if (validity.rangeOverflow) return `Debe ser ${input.max} o menos.`;
  return 'Este valor no es válido.';
}

function clearError(input) {
  document.getElementById(`${input.id}-error`)?.remove();
  input.removeAttribute('aria-invalid');
  input.removeAttribute('aria-describedby');
}

function showError(input) {
  clearError(input);
  const message = document.createElement('p');
  message.id = `${input.id}-error`;
  message.className = 'field-error';
  message.textContent = describeError(input);
  input.closest('.field > *').after(message);
  input.setAttribute('aria-invalid', 'true');
  input.setAttribute('aria-describedby', message.id);
}

document.addEventListener(
  'invalid',
  (event) => {
    const input = event.target;
    if (!input.closest('.field')) return;
    event.preventDefault();
    showError(input);
    if (input === input.form.querySelector('.field :invalid')) input.focus();
  },
  { capture: true },
);

document.addEventListener('input', ({ target }) => {
  if (target.matches('.field [aria-invalid]')) clearError(target);
});
