export { StartScreen as default } from '@/shell/gate';
