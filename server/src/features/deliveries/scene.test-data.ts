export { scene } from '../crm/scene.test-data';
