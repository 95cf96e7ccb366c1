export { computeAstro, type AstroRequest } from './computeAstro';
