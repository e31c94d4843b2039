export { ContactScreen } from './contact-screen';
export { DuplicatesScreen } from './duplicates-screen';
export { EditContactScreen } from './edit-contact-screen';
export { FolderScreen } from './folder-screen';
export { ImportContactsScreen } from './import-contacts-screen';
export { NewContactScreen } from './new-contact-screen';
// Texting picks from the folder, and a contact shows whether it can be texted.
export { RunScreen } from '@/features/texting/run-screen';
export { TextingScreen } from '@/features/texting/texting-screen';
// A contact shows its follow-up and what became of it in the CRM.
export { ConnectCrmScreen } from '@/features/crm/connect-crm-screen';
export { FollowUpScreen } from '@/features/follow-ups/follow-up-screen';
export { TemplateScreen } from '@/features/follow-ups/template-screen';
