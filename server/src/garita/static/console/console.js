import '../validation.js';
import './pickers.js';
import './submission.js';

document.querySelector('.menu [aria-current]')?.scrollIntoView({ block: 'nearest' });
