import { fileURLToPath } from 'node:url';
import { exportWebApp } from '../../build/web-app';

export const WEB_APP_FOLDER = fileURLToPath(new URL('../../mobile/dist/e2e', import.meta.url));

export default async function setup() {
  if (!process.env.REUSE_WEB_EXPORT) await exportWebApp(WEB_APP_FOLDER);
}
