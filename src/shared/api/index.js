/** @typedef {import('./generated/schema').components['schemas']} Schemas */

export { api } from './generated/endpoints';
export { inputLimits } from './generated/inputLimits';
