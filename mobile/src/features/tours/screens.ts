export { AddHomesScreen } from './add-homes-screen';
export { NewTourScreen } from './new-tour-screen';
export { PlanOpenHousesScreen } from './plan-open-houses-screen';
export { SideBySideScreen } from './side-by-side-screen';
export { TourScreen } from './tour-screen';
export { ToursScreen } from './tours-screen';
// Saved homes are compared in the same table as a tour's.
export { CompareScreen } from '@/features/favorites/compare-screen';
