export { PeopleScreen } from '@/features/listing-people/people-screen';
export { ManageScreen } from './manage-screen';
export { HostedHomeScreen, NewListingScreen } from './new-listing-screen';
