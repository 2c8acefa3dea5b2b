import { type StaticScreenProps, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentRead, CounterRead } from '../../api/generated';
import { useCounters } from '../../api/officeQueries';
import { useDiscardConfirmation } from '../../components/hooks/useDiscardConfirmation';
import { ConfirmationStep } from './ConfirmationStep';
import { CounterStep } from './CounterStep';
import { CounterRow } from './CounterRow';
import { DetailsStep } from './DetailsStep';
import { SlotStep } from './SlotStep';
import { useDetailsForm } from './useDetailsForm';

type BookingParams = { departmentId?: string; counterId?: string } | undefined;

type Step =
  | { name: 'counter' }
  | { name: 'slot'; counter: CounterRead; start?: string; refusalMessage?: string }
  | { name: 'details'; counter: CounterRead; start: string }
  | { name: 'confirmation'; appointment: AppointmentRead };

/** Skips the choice of a counter when the route's parameters match exactly one. */
function getFirstStep(counters: CounterRead[], params: BookingParams): Step {
  const [counter, ...otherCounters] = counters.filter(
    ({ id, departmentId }) => id === params?.counterId || departmentId === params?.departmentId,
  );
  return counter && otherCounters.length === 0 ? { name: 'slot', counter } : { name: 'counter' };
}

function getPreviousStep(step: Step, firstStep: Step): Step | undefined {
  if (step.name === 'details') return { ...step, name: 'slot' };
  return step.name === 'slot' && firstStep.name === 'counter' ? firstStep : undefined;
}

/** All steps are one route, so that what was typed survives a change of counter or time. */
export function BookingScreen({ route }: StaticScreenProps<BookingParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDetailsForm();
  const firstStep = getFirstStep(useCounters().data ?? [], route.params);
  const [step = firstStep, setStep] = useState<Step>();
  const hasTypedText = Object.keys(form.formState.dirtyFields).length > 0;
  const previousStep = getPreviousStep(step, firstStep);

  useDiscardConfirmation(hasTypedText && !previousStep && step.name !== 'confirmation');
  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) setStep(previousStep);
    else navigation.dispatch(action);
  });

  switch (step.name) {
    case 'counter':
      return (
        <CounterStep
          departmentId={route.params?.departmentId}
          onSelect={(counter) => setStep({ name: 'slot', counter })}
        />
      );
    case 'slot':
      return (
        <SlotStep
          title={t('appointments.book')}
          counter={step.counter}
          summaryRow={
            <CounterRow
              counter={step.counter}
              actionTitle={t('common.change')}
              onPress={() => setStep({ name: 'counter' })}
            />
          }
          initialStart={step.start}
          refusalMessage={step.refusalMessage}
          getSubmitTitle={(time) => t('appointments.slots.continue', { time })}
          onSubmit={(start) => setStep({ name: 'details', counter: step.counter, start })}
        />
      );
    case 'details':
      return (
        <DetailsStep
          counter={step.counter}
          start={step.start}
          form={form}
          onChangeSlot={(refusalMessage) => setStep({ ...step, name: 'slot', refusalMessage })}
          onBooked={(appointment) => setStep({ name: 'confirmation', appointment })}
        />
      );
    case 'confirmation':
      return <ConfirmationStep appointment={step.appointment} />;
  }
}
