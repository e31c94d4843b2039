import { appendFile, writeFile } from 'node:fs/promises';

/** Notes each push in a file. The very first batch hangs instead, and notes which server's worker holds it. */
export default ({ PUSH_LOG }) => ({
  pushSender: {
    async send(pushes) {
      const isFirst = await writeFile(`${PUSH_LOG}.holder`, String(process.ppid), {
        flag: 'wx',
      }).then(
        () => true,
        () => false,
      );
      if (isFirst) await new Promise(() => {});
      await appendFile(
        PUSH_LOG,
        pushes
          .map(({ deviceToken, notification }) => `${notification.type} ${deviceToken}\n`)
          .join(''),
      );
      return pushes.map(() => 'accepted');
    },
  },
});
