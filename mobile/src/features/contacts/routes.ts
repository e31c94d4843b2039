import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));

export const ContactRoute = routeTo('ContactScreen', 'Contact');
export const DuplicatesRoute = routeTo('DuplicatesScreen', 'Possible duplicates');
export const EditContactRoute = routeTo('EditContactScreen', 'Edit contact');
export const FolderRoute = routeTo('FolderScreen', 'Client folder');
export const ImportContactsRoute = routeTo('ImportContactsScreen', 'Import contacts');
export const NewContactRoute = routeTo('NewContactScreen', 'New contact');
export const RunRoute = routeTo('RunScreen', 'Texting');
export const TextingRoute = routeTo('TextingScreen', 'Texting');

export const ConnectCrmRoute = routeTo('ConnectCrmScreen', 'Connect a CRM');
export const FollowUpRoute = routeTo('FollowUpScreen', 'Follow-up');
export const TemplateRoute = routeTo('TemplateScreen', 'Follow-up email');
