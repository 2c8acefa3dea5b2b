from tilia.core.errors import ProblemError, RateLimitError
from tilia.core.language import LocalizedText


class InvalidSlotError(ProblemError):
    status = 422
    field = "start"


class SlotInPastError(InvalidSlotError):
    code = "slot_in_past"
    message = LocalizedText(en="This time has already passed.", cs="Tento termín už uplynul.")


class SlotTooSoonError(InvalidSlotError):
    code = "slot_too_soon"
    message = LocalizedText(
        en="This time is too soon to book. Choose a later one.",
        cs="Na tento termín se už nelze objednat. Vyberte pozdější.",
    )


class SlotBeyondHorizonError(InvalidSlotError):
    code = "slot_beyond_horizon"
    message = LocalizedText(
        en="This day is too far ahead. You can book until {last_day}.",
        cs="Tento den je příliš daleko. Objednat se lze nejpozději na {last_day}.",
    )


class SlotOffGridError(InvalidSlotError):
    code = "slot_off_grid"
    message = LocalizedText(
        en="The counter does not offer this time.", cs="Tento čas přepážka nenabízí."
    )


class PublicHolidayError(InvalidSlotError):
    code = "public_holiday"
    message = LocalizedText(
        en="The office is closed on public holidays.", cs="Ve svátek je úřad zavřený."
    )


class CounterClosedError(InvalidSlotError):
    code = "counter_closed"
    message = LocalizedText(
        en="The counter is closed at this time.", cs="V tuto dobu je přepážka zavřená."
    )


class CounterNotBookableError(InvalidSlotError):
    code = "counter_not_bookable"
    message = LocalizedText(
        en="This counter is not taking bookings.", cs="K této přepážce se teď nelze objednat."
    )


class ConflictError(ProblemError):
    status = 409


class SlotConflictError(ConflictError):
    code = "slot_conflict"
    message = LocalizedText(en="Slot no longer free", cs="Termín už není volný")


class AppointmentOverlapError(ConflictError):
    code = "appointment_overlap"
    message = LocalizedText(
        en="You already have an appointment at this time: {counter_name}.",
        cs="V tuto dobu už máte jinou rezervaci: {counter_name}.",
    )


class DeviceLimitError(ConflictError):
    code = "appointment_limit_reached"
    message = LocalizedText(
        en="You already have {max_count} upcoming appointments. Cancel one to book another.",
        cs="Už máte {max_count} nadcházejících rezervací. Před další jednu z nich zrušte.",
    )


class ContactLimitError(ConflictError):
    code = "contact_limit_reached"
    field = "contact"
    message = LocalizedText(
        en="There are already {max_count} upcoming appointments for this contact.",
        cs="Na tento kontakt už je vedeno {max_count} nadcházejících rezervací.",
    )


class AddressLimitError(RateLimitError):
    message = LocalizedText(
        en="Too many bookings came from your network today. Try another network or call us.",
        cs="Z vaší sítě dnes přišlo příliš mnoho rezervací. Zkuste jinou síť, nebo nám zavolejte.",
    )


class ChangeDeadlineError(ConflictError):
    code = "cancellation_deadline_passed"
    message = LocalizedText(
        en="An appointment can be cancelled or moved only until 2 hours before it starts.",
        cs="Rezervaci lze zrušit nebo přesunout nejpozději 2 hodiny před začátkem.",
    )


class AppointmentClosedError(ConflictError):
    code = "appointment_closed"
    message = LocalizedText(
        en="This appointment has already been cancelled or completed.",
        cs="Tato rezervace už byla zrušena nebo vyřízena.",
    )


class AppointmentNotDueError(ConflictError):
    code = "appointment_not_due"
    message = LocalizedText(
        en="An appointment cannot be marked as done before its day.",
        cs="Rezervaci lze označit jako vyřízenou nejdříve v den návštěvy.",
    )


class UnconfirmedCancellationsError(ConflictError):
    code = "appointments_affected"
    field = "cancelAppointmentIds"
    message = LocalizedText(
        en="This change affects bookings. Review them and confirm their cancellation.",
        cs="Změna zasahuje do rezervací. Projděte je a potvrďte jejich zrušení.",
    )


class CounterInUseError(ConflictError):
    code = "counter_in_use"
    message = LocalizedText(
        en="This counter has appointments ({count}). Turn off its booking instead.",
        cs="Přepážka má rezervace ({count}). Místo smazání u ní vypněte objednávání.",
    )
