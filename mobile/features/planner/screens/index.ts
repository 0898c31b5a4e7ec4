export { BookingScreen } from './BookingScreen';
export { EditBookingScreen } from './EditBookingScreen';
export { InvitationsScreen } from './InvitationsScreen';
export { NewBookingScreen } from './NewBookingScreen';
export { PlannerScreen } from './PlannerScreen';
export { ResourcesAdminScreen } from './ResourcesAdminScreen';
