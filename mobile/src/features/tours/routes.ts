import { lazyRoutes } from '@/ui/lazy-routes';

const routeTo = lazyRoutes(import('./screens'));

export const AddHomesRoute = routeTo('AddHomesScreen', 'Add homes');
export const NewTourRoute = routeTo('NewTourScreen', 'Plan a tour');
export const PlanOpenHousesRoute = routeTo('PlanOpenHousesScreen', 'Plan my open houses');
export const SideBySideRoute = routeTo('SideBySideScreen', 'Side by side');
export const TourRoute = routeTo('TourScreen', 'Tour');
export const ToursRoute = routeTo('ToursScreen', 'Tours');
export const CompareRoute = routeTo('CompareScreen', 'Compare');
