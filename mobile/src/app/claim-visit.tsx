export { ClaimVisitScreen as default } from '@/features/door/claim-visit-screen';
