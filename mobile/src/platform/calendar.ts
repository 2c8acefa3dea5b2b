export type CalendarEvent = {
  title: string;
  startDate: Date;
  endDate: Date;
  location?: string;
  notes?: string;
  /** The first and last date (YYYY-MM-DD) of an all-day event. */
  allDayRange?: { firstDay: string; lastDay: string };
};

export type CalendarAdapter = {
  /** Opens the system's own "new event" form. */
  addCalendarEvent: (event: CalendarEvent) => Promise<void>;
};
