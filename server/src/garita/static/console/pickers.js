/* File and date inputs speak the browser's language, so each gets a Spanish caption over it. */

const MEGABYTE = 1024 * 1024;
const DAY_FORMAT = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' };
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' };

function describeFile(input) {
  return input.files[0]?.name ?? 'Ningún archivo';
}

function describeDate(input) {
  if (input.validity.badInput) return 'Fecha incompleta';
  if (!input.value) return 'Elige una fecha';
  const format = input.type === 'date' ? DAY_FORMAT : { ...DAY_FORMAT, ...TIME_FORMAT };
  // valueAsNumber reads the typed time as UTC, so formatting in UTC shows it unchanged.
  return new Intl.DateTimeFormat('es-PR', format).format(input.valueAsNumber);
}

function addCaption(input, className, describeValue) {
  const caption = document.createElement('span');
  caption.setAttribute('aria-hidden', 'true');
  const picker = document.createElement('div');
  picker.className = `picker ${className}`;
  input.before(picker);
  picker.append(input, caption);

  function updateCaption() {
    caption.textContent = describeValue(input);
    caption.classList.toggle('muted', !input.value);
  }
  input.addEventListener('input', updateCaption);
  input.addEventListener('blur', updateCaption);
  window.addEventListener('pageshow', updateCaption);
  updateCaption();
}

function validateFileSize({ target: input }) {
  const maxSize = Number(input.dataset.maxSize);
  const isTooLarge = [...input.files].some((file) => file.size > maxSize);
  input.setCustomValidity(
    isTooLarge ? `El archivo supera el máximo de ${maxSize / MEGABYTE} MB.` : '',
  );
  input.reportValidity();
}

for (const input of document.querySelectorAll('input[type=file]')) {
  addCaption(input, 'file-picker', describeFile);
  input.addEventListener('change', validateFileSize);
}
for (const input of document.querySelectorAll('input[type^=date]')) {
  addCaption(input, 'date-picker', describeDate);
}
