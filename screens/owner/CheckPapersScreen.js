export { default } from './DocumentFormScreen';
