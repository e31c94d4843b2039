// Preloaded: as in a container whose user has no line in /etc/passwd.
import { syncBuiltinESMExports } from 'node:module';
import os from 'node:os';

os.userInfo = () => {
  throw new Error('uv_os_get_passwd returned ENOENT');
};
os.homedir = () => process.env.HOME ?? os.userInfo().homedir;
syncBuiltinESMExports();
