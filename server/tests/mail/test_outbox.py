import asyncio

import pytest

from tests.support import call_service, shift_clock
from tilia.core.database import open_transaction
from tilia.core.settings import get_settings
from tilia.mail import service
from tilia.mail.service import MailAttachment, send_pending_mail

pytestmark = pytest.mark.usefixtures("database")

MAIL_VALUES = {"recipient": "jana@example.org", "subject": "Your booking", "text": "Hello"}


async def enqueue_mail(**values):
    await call_service(service.enqueue_mail, **{**MAIL_VALUES, **values})


async def test_mail_arrives_with_czech_text_intact(smtp_server):
    await enqueue_mail(subject="Příliš žluťoučký", text="Kůň\n.\núpěl")

    await send_pending_mail()

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("jana@example.org", "Příliš žluťoučký")
    assert message.get_content().splitlines() == ["Kůň", ".", "úpěl"]


async def test_attachment_keeps_its_name_media_type_and_content(smtp_server):
    media_type = "text/calendar; charset=utf-8; method=PUBLISH"
    await enqueue_mail(attachments=[MailAttachment("visit.ics", media_type, "Úřad".encode())])

    await send_pending_mail()

    [attachment] = smtp_server.messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("visit.ics", "Úřad")
    assert attachment.get_param("method") == "PUBLISH"


async def test_mail_written_while_smtp_is_down_arrives_once_it_is_back(smtp_server):
    smtp_server.is_available = False
    await enqueue_mail(subject="First")
    await enqueue_mail(subject="Second")
    await send_pending_mail()

    smtp_server.is_available = True
    await send_pending_mail()
    await send_pending_mail()

    assert [message["Subject"] for message in smtp_server.messages] == ["First", "Second"]


async def test_mail_of_a_rolled_back_transaction_is_not_sent(smtp_server):
    async with open_transaction() as session:
        await service.enqueue_mail(session, **MAIL_VALUES)
        await session.rollback()

    await send_pending_mail()

    assert smtp_server.messages == []


async def test_concurrent_senders_deliver_each_mail_once(smtp_server):
    expected_subjects = [f"Mail {index}" for index in range(4)]
    for subject in expected_subjects:
        await enqueue_mail(subject=subject)

    await asyncio.gather(*(call_service(service.send_next_mail) for _ in range(8)))

    assert sorted(message["Subject"] for message in smtp_server.messages) == expected_subjects


async def test_refused_recipient_does_not_block_other_mail(smtp_server):
    smtp_server.reply_codes_by_recipient["unknown@example.org"] = 550
    await enqueue_mail(recipient="unknown@example.org")
    await enqueue_mail()

    await send_pending_mail()

    assert [message["To"] for message in smtp_server.messages] == ["jana@example.org"]
    assert await call_service(service.count_undelivered_mail) == 1


@pytest.mark.parametrize(("reply_code", "expected_count"), [(450, 1), (550, 0)])
async def test_only_a_temporary_rejection_is_retried(smtp_server, reply_code, expected_count):
    smtp_server.reply_codes_by_recipient["jana@example.org"] = reply_code
    await enqueue_mail()
    await send_pending_mail()
    smtp_server.reply_codes_by_recipient.clear()

    with shift_clock(minutes=2):
        await send_pending_mail()

    assert len(smtp_server.messages) == expected_count


async def test_international_domain_is_sent_in_ascii(smtp_server):
    await enqueue_mail(recipient="jana@háčky.example", reply_to="eva@háčky.example")

    await send_pending_mail()

    [message] = smtp_server.messages
    expected_domain = "háčky.example".encode("idna").decode()
    assert message["To"] == f"jana@{expected_domain}"
    assert message["Reply-To"] == f"eva@{expected_domain}"


async def test_sender_name_can_be_czech(smtp_server, monkeypatch):
    monkeypatch.setattr(get_settings(), "mail_from", "Úřad městské části <office@example.org>")
    await enqueue_mail()

    await send_pending_mail()

    assert smtp_server.messages[0]["From"] == "Úřad městské části <office@example.org>"


async def test_mail_that_cannot_be_encoded_does_not_block_other_mail(smtp_server):
    await enqueue_mail(recipient="not an address")
    await enqueue_mail()

    await send_pending_mail()

    assert [message["To"] for message in smtp_server.messages] == ["jana@example.org"]


async def test_line_break_in_the_subject_adds_no_header(smtp_server):
    await enqueue_mail(subject="Hello\r\nBcc: other@example.org")

    await send_pending_mail()

    [message] = smtp_server.messages
    assert (message["Subject"], message["Bcc"]) == ("Hello Bcc: other@example.org", None)


async def test_mail_beyond_20_a_day_to_one_recipient_is_dropped(smtp_server):
    for _ in range(20):
        await enqueue_mail()
    await enqueue_mail(recipient="JANA@example.org")

    await send_pending_mail()

    assert len(smtp_server.messages) == 20


async def test_starttls_url_never_falls_back_to_plain_text(smtp_server, monkeypatch):
    settings = get_settings()
    starttls_url = str(settings.smtp_url).replace("smtp:", "smtp+starttls:")
    monkeypatch.setattr(settings, "smtp_url", type(settings.smtp_url)(starttls_url))
    await enqueue_mail()

    await send_pending_mail()

    assert smtp_server.messages == []
    assert await call_service(service.count_undelivered_mail) == 1


async def test_undelivered_mail_is_deleted_after_two_weeks():
    await enqueue_mail()

    with shift_clock(days=15):
        await service.delete_expired_mail()
        undelivered_count = await call_service(service.count_undelivered_mail)

    assert undelivered_count == 0
