import { auditApi } from '@open-house/contract/audit/endpoints';
import { admin } from '../../access/roles';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';

export const auditLog = defineFeature(auditApi, {
  access: { admin },
  handlers: {
    log({ db, input: { cursor } }) {
      const entries = db
        .selectFrom('auditEntries as entry')
        .leftJoin('users as admin', 'admin.id', 'entry.adminId')
        .leftJoin('users as about', 'about.id', 'entry.aboutUserId')
        .selectAll('entry')
        .select(['admin.displayName as adminName', 'about.displayName as aboutName']);
      return readPage(entries, {
        by: 'entry.createdAt',
        id: 'entry.id',
        direction: 'desc',
        cursor,
      });
    },
  },
});
