import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { AppointmentListScreen } from './AppointmentListScreen';
import { BookingScreen } from './BookingScreen';
import { MoveAppointmentScreen } from './MoveAppointmentScreen';

export const appointmentsScreens = {
  Appointments: { screen: AppointmentListScreen, linking: 'appointments' },
  AppointmentDetail: { screen: AppointmentDetailScreen, linking: 'appointments/:id' },
  MoveAppointment: { screen: MoveAppointmentScreen, linking: 'appointments/:id/move' },
  BookCounter: { screen: BookingScreen, linking: 'book' },
};
