// The options and theme that the server rendered into the page.

const { dataset } = document.body;
const style = getComputedStyle(document.body);
const getToken = (name) => style.getPropertyValue(name).trim();

export const symbol = dataset.symbol;
export const initialTimeframe = dataset.timeframe;
export const hourCycle = dataset.hourCycle;
export const isCompact = dataset.layout === 'compact';
export const priceDecimals = Number(dataset.priceDecimals);

export const fontFamily = style.fontFamily;
export const fontScale = Number(getToken('--font-scale'));
export const colors = {
  background: getToken('--background'),
  divider: getToken('--divider'),
  text: getToken('--text-tertiary'),
  neutral: getToken('--text-secondary'),
  positive: getToken('--positive'),
  negative: getToken('--negative'),
};

export const formatPrice = new Intl.NumberFormat('es-PR', {
  minimumFractionDigits: priceDecimals,
  maximumFractionDigits: priceDecimals,
}).format;
