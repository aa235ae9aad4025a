from datetime import timedelta

from tests.support.accounts import invite_member, post_member, redeem_emailed_link
from tests.support.members import sign_in
from tests.support.responses import get_refusal, list_items


async def test_invited_member_signs_in_after_following_the_link(admin, anonymous, fakes):
    await invite_member(admin, email=" Lia@Example.com ", role="staff")

    await redeem_emailed_link(anonymous, fakes.email_sender.sent[0])

    assert (await sign_in(anonymous, "lia@example.com")).json()["member"]["role"] == "staff"


async def test_invitation_is_written_in_the_chosen_language(admin, fakes):
    await invite_member(admin, language="pt")

    assert fakes.email_sender.sent[0].subject == "Seu convite para Mezanino Pinheiros"


async def test_invitation_expires_after_7_days(admin, anonymous, fakes, clock):
    await invite_member(admin)
    clock.fixed_now += timedelta(days=7)

    response = await redeem_emailed_link(anonymous, fakes.email_sender.sent[0])

    assert get_refusal(response) == (422, "invalid_password_token")


async def test_email_in_use_is_refused_in_any_letter_case(admin, member):
    response = await post_member(admin, email=member.email.upper())

    assert get_refusal(response) == (409, "email_taken")


async def test_resent_invitation_replaces_the_first_link(admin, anonymous, fakes):
    invited = await invite_member(admin)

    await admin.post(f"/members/{invited['id']}/invitation")

    responses = [await redeem_emailed_link(anonymous, email) for email in fakes.email_sender.sent]
    assert [response.status_code for response in responses] == [422, 204]


async def test_accepted_invitation_cannot_be_resent(admin, member):
    response = await admin.post(f"/members/{member.id}/invitation")

    assert get_refusal(response) == (409, "invitation_accepted")


async def test_corrected_email_gets_the_only_valid_link(admin, anonymous, fakes):
    invited = await invite_member(admin, email="typo@example.com")

    await admin.patch(f"/members/{invited['id']}", json={"email": "lia@example.com"})

    assert {
        email.to: (await redeem_emailed_link(anonymous, email)).status_code
        for email in fakes.email_sender.sent
    } == {"typo@example.com": 422, "lia@example.com": 204}


async def test_member_list_filters_pending_invitations(admin, member):
    invited = await invite_member(admin)

    members = await list_items(admin, "/members", isInvitationPending=True)

    assert [item["id"] for item in members] == [invited["id"]]
