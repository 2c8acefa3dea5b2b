"""Mail with a link that sets a password."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.language import LocalizedText
from tilia.core.settings import get_settings
from tilia.mail.service import enqueue_mail
from tilia.staff.models import PasswordToken, StaffMember
from tilia.staff.tokens import issue_token


@dataclass(frozen=True)
class PasswordMail:
    subject: LocalizedText
    text: LocalizedText
    link_lifetime: timedelta


INVITATION_MAIL = PasswordMail(
    subject=LocalizedText(
        en="Your account in the Tilia back office", cs="Váš účet ve správě aplikace Tilia"
    ),
    text=LocalizedText(
        en="Hello,\n\nyou now have an account in the Tilia back office. Choose your password here:"
        "\n\n{link}\n\nThe link works once, within 7 days.\n",
        cs="Dobrý den,\n\nmáte nový účet ve správě aplikace Tilia. Heslo si zvolíte zde:"
        "\n\n{link}\n\nOdkaz lze použít jednou a platí 7 dní.\n",
    ),
    link_lifetime=timedelta(days=7),
)

RESET_MAIL = PasswordMail(
    subject=LocalizedText(
        en="A new password for the Tilia back office", cs="Nové heslo do správy aplikace Tilia"
    ),
    text=LocalizedText(
        en="Hello,\n\nchoose a new password here:\n\n{link}\n\nThe link works once, within an hour."
        " If you did not ask for it, ignore this message.\n",
        cs="Dobrý den,\n\nnové heslo si zvolíte zde:\n\n{link}\n\nOdkaz lze použít jednou a platí"
        " hodinu. Pokud jste o něj nežádali, zprávu ignorujte.\n",
    ),
    link_lifetime=timedelta(hours=1),
)


async def enqueue_password_mail(
    session: AsyncSession, staff_member: StaffMember, mail: PasswordMail
) -> None:
    token = await issue_token(session, PasswordToken, staff_member.id, mail.link_lifetime)
    settings = get_settings()
    # A fragment is not sent to a server, so the token stays out of access logs.
    link = f"{settings.admin_base_url or settings.public_base_url}/set-password#{token}"
    await enqueue_mail(
        session,
        recipient=staff_member.email,
        subject=mail.subject.render_text(staff_member.language),
        text=mail.text.render_text(staff_member.language, link=link),
        # Anyone can use up an address's daily limit with bookings, which must not block a reset.
        is_rate_limited=False,
    )
