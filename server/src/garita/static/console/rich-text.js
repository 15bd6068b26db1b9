/* Makes Trix speak Spanish and write the tags that the server keeps. */

const { config } = window.Trix;

config.blockAttributes.default.tagName = 'p';
config.blockAttributes.heading1.tagName = 'h2';

Object.assign(config.lang, {
  bold: 'Negrita',
  bullets: 'Viñetas',
  heading1: 'Subtítulo',
  indent: 'Aumentar sangría',
  italic: 'Cursiva',
  link: 'Enlace',
  numbers: 'Lista numerada',
  outdent: 'Reducir sangría',
  quote: 'Cita',
  redo: 'Rehacer',
  strike: 'Tachado',
  undo: 'Deshacer',
  unlink: 'Quitar enlace',
  url: 'Dirección',
  urlPlaceholder: 'Escribe una dirección',
});

document.addEventListener('trix-file-accept', (event) => event.preventDefault());
