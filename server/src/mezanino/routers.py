"""Every router of the API."""

from mezanino.auth.password_change_router import router as auth_password_change_router
from mezanino.auth.password_page_router import router as auth_password_page_router
from mezanino.auth.router import router as auth_router
from mezanino.calendar_feeds.router import router as calendar_feeds_router
from mezanino.charges.router import router as charges_router
from mezanino.checkins.router import router as checkins_router
from mezanino.front_desk.router import router as front_desk_router
from mezanino.health.router import router as health_router
from mezanino.home.router import router as home_router
from mezanino.inbox.router import router as inbox_router
from mezanino.invoices.billing_run_router import router as invoices_billing_run_router
from mezanino.invoices.router import router as invoices_router
from mezanino.live.router import router as live_router
from mezanino.members.administration_router import router as members_administration_router
from mezanino.members.company_router import router as members_company_router
from mezanino.members.directory_router import router as members_directory_router
from mezanino.members.router import router as members_router
from mezanino.notices.router import router as notices_router
from mezanino.notifications.router import router as notifications_router
from mezanino.office.router import router as office_router
from mezanino.orders.item_router import router as orders_item_router
from mezanino.orders.router import router as orders_router
from mezanino.packages.router import router as packages_router
from mezanino.printing.router import router as printing_router
from mezanino.privacy.router import router as privacy_router
from mezanino.reports.router import router as reports_router
from mezanino.reservations.blocks.router import router as reservations_blocks_router
from mezanino.reservations.router import router as reservations_router
from mezanino.reservations.series.router import router as reservations_series_router
from mezanino.reservations.waitlist.router import router as reservations_waitlist_router
from mezanino.rooms.router import router as rooms_router
from mezanino.visitors.router import router as visitors_router

# Routers are matched in order, so those with the costliest everyday routes come first.
ROUTERS = (
    health_router,
    reservations_router,
    visitors_router,
    front_desk_router,
    calendar_feeds_router,
    home_router,
    printing_router,
    orders_router,
    checkins_router,
    invoices_router,
    charges_router,
    auth_password_change_router,
    auth_password_page_router,
    auth_router,
    inbox_router,
    invoices_billing_run_router,
    live_router,
    members_administration_router,
    members_company_router,
    members_directory_router,
    members_router,
    notices_router,
    notifications_router,
    office_router,
    orders_item_router,
    packages_router,
    privacy_router,
    reports_router,
    reservations_blocks_router,
    reservations_series_router,
    reservations_waitlist_router,
    rooms_router,
)
