import { randomUUID } from 'node:crypto';

import type { AppDriver } from './appDriver';
import {
  createListStates,
  createOfflineState,
  createPressState,
  createQueryStates,
} from './commonStates';
import type { DemoRecords } from './demoRecords';
import type { Catalogue } from './types';
import type { Texts } from './variants';

// What a state sends must not appear in the demo install's lists.
const OTHER_INSTALL = { installId: randomUUID() };

const REFUSED_REPORT = {
  localId: 'refused',
  status: 'draft',
  draft: {
    category: 'bench',
    photoPaths: [],
    location: { source: 'address', position: null, address: 'Školní 12' },
    description: 'Two slats of the bench are broken.',
    contact: '',
  },
  createdAt: Date.now(),
  failureCount: 1,
  retryAt: 0,
  serverMessage: 'The photo could not be read.',
};
const REPORT_STORES = { reports: { reports: [REFUSED_REPORT] } };

async function fillReport(app: AppDriver, texts: Texts, { report }: DemoRecords): Promise<void> {
  await app.pressControls(texts.reports.categories[report.category], texts.locationPicker.useGps);
  await app.choosePhoto(texts.photos.choose, report.photoUrls[0]!);
  await app.findControl(texts.photos.remove).waitFor();
  await app.typeText(texts.reports.form.description, report.description);
}

function getBookingPath({ counter }: DemoRecords): string {
  return `book?counterId=${counter.id}`;
}

function listSlotControls({ appointments: { slots } }: Texts): string[] {
  return [slots.firstFree, slots.continue];
}

export const FORM_SCREENS: Catalogue = {
  ReportForm: {
    blank: { path: 'report-fault', getSubmitName: ({ reports }) => reports.form.submit },
    filled: { path: 'report-fault', runSteps: fillReport },
    errors: createPressState('report-fault', ({ reports }) => [reports.form.submit]),
    'pin sheet': {
      ...createPressState('report-fault', ({ locationPicker }) => [locationPicker.usePin]),
      getSubmitName: ({ locationPicker }) => locationPicker.confirm,
    },
    address: {
      path: 'report-fault',
      async runSteps(app, { locationPicker }) {
        await app.pressControls(locationPicker.useAddress);
        await app.typeText(locationPicker.address, 'Li');
      },
    },
    'permissions denied': {
      path: 'report-fault',
      async runSteps(app, { photos, locationPicker }) {
        await app.denyPermissions();
        await app.pressControls(photos.take, locationPicker.useGps);
      },
    },
    offline: createOfflineState('report-fault'),
  },
  ReportDelivery: {
    sent: {
      path: 'report-fault',
      settings: OTHER_INSTALL,
      async runSteps(app, texts, demo) {
        await fillReport(app, texts, demo);
        await app.pressControls(texts.reports.form.submit);
        await app.findControl(texts.reports.delivery.viewProgress).waitFor();
      },
    },
    queued: {
      path: 'report-fault',
      async runSteps(app, texts, demo) {
        await fillReport(app, texts, demo);
        await app.disconnectDevice();
        await app.pressControls(texts.reports.form.submit);
      },
    },
    refused: { path: 'report-delivery/refused', stores: REPORT_STORES },
  },
  MyReports: { ...createListStates('reports'), unsent: { path: 'reports', stores: REPORT_STORES } },
  ReportDetail: {
    ...createQueryStates(({ report }) => `reports/${report.id}`),
    followed: { path: ({ followedReport }) => `reports/${followedReport.id}` },
    'photo sheet': createPressState(
      ({ report }) => `reports/${report.id}`,
      ({ reports }) => [reports.detail.openPhoto],
    ),
  },
  BookCounter: {
    ...createListStates('book'),
    slots: {
      ...createPressState(getBookingPath, ({ appointments }) => [appointments.slots.firstFree]),
      getSubmitName: ({ appointments }) => appointments.slots.continue,
    },
    'slots offline': createOfflineState(getBookingPath),
    details: {
      ...createPressState(getBookingPath, listSlotControls),
      getSubmitName: ({ appointments }) => appointments.details.submit,
    },
    errors: {
      ...createPressState(getBookingPath, (texts) => [
        ...listSlotControls(texts),
        texts.appointments.details.submit,
      ]),
      // The form of the demo install is filled in from its last booking.
      settings: OTHER_INSTALL,
    },
    confirmation: {
      path: getBookingPath,
      settings: OTHER_INSTALL,
      async runSteps(app, texts) {
        const { details, code } = texts.appointments;
        await app.pressControls(...listSlotControls(texts));
        await app.typeText(details.name, 'Eva Malá');
        await app.typeText(details.contact, 'eva@example.org');
        await app.pressControls(details.submit);
        await app.findControl(code).waitFor();
      },
    },
  },
  Appointments: createListStates('appointments'),
  AppointmentDetail: {
    content: { path: ({ appointment }) => `appointments/${appointment.id}` },
    past: { path: ({ pastAppointment }) => `appointments/${pastAppointment.id}` },
    'cancel dialog': createPressState(
      ({ appointment }) => `appointments/${appointment.id}`,
      ({ appointments }) => [appointments.cancellation.open],
    ),
  },
  MoveAppointment: {
    content: { path: ({ appointment }) => `appointments/${appointment.id}/move` },
  },
  SharePlace: {
    blank: { path: 'share-place', getSubmitName: ({ sharedPlaces }) => sharedPlaces.send },
    errors: createPressState('share-place', ({ sharedPlaces }) => [sharedPlaces.send]),
    offline: createOfflineState('share-place'),
  },
  MyPlaces: {
    ...createListStates('my-places'),
    'delete dialog': createPressState('my-places', ({ sharedPlaces }) => [
      sharedPlaces.deleteLabel,
    ]),
  },
  Suggestion: {
    blank: { path: 'suggestion', getSubmitName: ({ suggestions }) => suggestions.send },
    errors: createPressState('suggestion', ({ suggestions }) => [suggestions.send]),
    offline: createOfflineState('suggestion'),
    'discard dialog': {
      path: 'suggestion',
      async runSteps(app, { suggestions, common }) {
        await app.typeText(suggestions.text, 'More benches along the river, please.');
        await app.pressControls(common.back);
      },
    },
    sent: {
      path: 'suggestion',
      settings: OTHER_INSTALL,
      async runSteps(app, { suggestions }) {
        await app.typeText(suggestions.text, 'More benches along the river, please.');
        await app.pressControls(suggestions.send);
      },
    },
  },
};
