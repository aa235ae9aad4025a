import asyncio

import pytest

from dev.sample.documents import build_docx
from mezanino.audit.models import AuditEntry
from mezanino.charges.models import Charge
from tests.support.charges import list_charge_amounts
from tests.support.database import fetch_rows, update_office
from tests.support.members import create_push_token
from tests.support.orders import create_order
from tests.support.printing import (
    create_print_job,
    list_stored_files,
    move_print_job,
    update_print_job,
)
from tests.support.responses import count_statuses, get_refusal, list_items


@pytest.fixture
async def job(member):
    return await create_print_job(member, copies=3)


@pytest.fixture
async def docx_job(member):
    return await create_print_job(member, build_docx(), "Proposta.docx", copies=3)


@pytest.mark.parametrize(
    ("previous_states", "state", "expected_status"),
    [
        ([], "printing", 200),
        ([], "collected", 409),
        (["printing"], "printing", 409),
        (["printing"], "ready", 200),
        (["ready"], "printing", 409),
        (["ready"], "rejected", 200),
        (["ready", "collected"], "rejected", 409),
        (["rejected"], "printing", 409),
    ],
)
async def test_only_a_valid_transition_is_accepted(
    staff, job, previous_states, state, expected_status
):
    await move_print_job(staff, job, *previous_states)

    response = await update_print_job(staff, job, state=state, reason="Too blurry")

    assert response.status_code == expected_status


async def test_member_cannot_update_a_job(member, job):
    assert get_refusal(await update_print_job(member, job, pages=1)) == (403, "forbidden")


async def test_ready_needs_a_page_count(staff, docx_job):
    response = await update_print_job(staff, docx_job, state="ready")

    assert get_refusal(response) == (422, "pages_required")


async def test_rejection_needs_a_reason(staff, job):
    response = await update_print_job(staff, job, state="rejected", reason=" ")

    assert get_refusal(response) == (422, "reason_required")


async def test_collection_charges_the_page_price_at_sending(staff, docx_job, runtime):
    await update_office(runtime, mono_page_price_cents=80)
    await update_print_job(staff, docx_job, state="ready", pages=6)

    await move_print_job(staff, docx_job, "collected")

    (charge,) = await fetch_rows(runtime, Charge)
    assert (charge.amount_cents, charge.quantity, charge.description) == (900, 18, "")


async def test_entered_page_count_is_audited(staff, docx_job, runtime):
    await update_print_job(staff, docx_job, pages=6)

    (entry,) = await fetch_rows(runtime, AuditEntry, actor_id=staff.actor.id)
    assert entry.descriptions["en"] == "Set the page count of a print job to 6 (R$\xa09,00)"


async def test_pages_of_a_collected_job_cannot_change(staff, job):
    await move_print_job(staff, job, "ready", "collected")

    assert (await update_print_job(staff, job, pages=9)).status_code == 409


async def test_rejected_job_is_not_charged(staff, job, runtime):
    await move_print_job(staff, job, "ready", "rejected")

    assert await list_charge_amounts(runtime) == []


@pytest.mark.parametrize("states", [["ready", "collected"], ["rejected"]])
async def test_final_state_deletes_the_file(staff, job, runtime, states):
    await move_print_job(staff, job, *states)

    assert list_stored_files(runtime) == []
    assert (await staff.get(f"/print-jobs/{job['id']}/file")).status_code == 404


@pytest.mark.parametrize(
    ("state", "expected_bodies"),
    [
        ("printing", []),
        ("ready", ["Collect Planta.png at reception (R$\xa01,50)."]),
        ("rejected", ["Planta.png: Too blurry"]),
    ],
)
async def test_ready_and_rejected_send_a_push(member, staff, job, fakes, state, expected_bodies):
    await create_push_token(member)

    await move_print_job(staff, job, state)

    assert [push.body for push in fakes.push_sender.sent] == expected_bodies


async def test_collection_against_rejection_has_one_winner(staff, admin, job, runtime):
    await move_print_job(staff, job, "ready")

    responses = await asyncio.gather(
        update_print_job(staff, job, state="collected"),
        update_print_job(admin, job, state="collected"),
        update_print_job(admin, job, state="rejected", reason="Never collected"),
    )

    assert count_statuses(responses) == {200: 1, 409: 2}
    assert await list_charge_amounts(runtime) == ([] if responses[-1].is_success else [150])


@pytest.mark.parametrize(
    ("view", "expected_states"),
    [("pending", ["printing", "sent"]), ("ready", ["ready"]), ("done_today", ["rejected"])],
)
async def test_queue_view_lists_only_its_states(member, staff, view, expected_states):
    for states in (["printing"], ["ready"], ["rejected"], []):
        await move_print_job(staff, await create_print_job(member), *states)

    jobs = await list_items(staff, "/print-jobs", view=view)

    assert [job["state"] for job in jobs] == expected_states


async def test_queue_counts_cover_the_office(other_member, staff, job, docx_job):
    await create_order(other_member)

    response = await staff.get("/queue-counts")

    assert response.json() == {
        "openOrderCount": 1,
        "pendingPrintJobCount": 2,
        "readyPrintJobCount": 0,
    }


async def test_queue_counts_of_a_member_exclude_others(member, other_member, staff, job):
    await create_order(other_member)
    await move_print_job(staff, job, "ready")

    counts = (await member.get("/me/home")).json()["queueCounts"]

    assert (counts["openOrderCount"], counts["readyPrintJobCount"]) == (0, 1)
