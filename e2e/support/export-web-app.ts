export { exportWebApp as default } from '../../build/web-app';
