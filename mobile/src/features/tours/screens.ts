export { AddHomesScreen } from './add-homes-screen';
export { NewTourScreen } from './new-tour-screen';
export { PlanOpenHousesScreen } from './plan-open-houses-screen';
export { SideBySideScreen } from './side-by-side-screen';
export { TourScreen } from './tour-screen';
export { ToursScreen } from './tours-screen';
