export { Root as default } from './src/app/Root';
