"""Production entry point: `uvicorn mezanino.main:app`."""

import gc

from mezanino.app import create_app
from mezanino.core.logs import configure_logging
from mezanino.production import ProductionSettings, create_services, load_settings

GC_ALLOCATION_THRESHOLD = 20_000

configure_logging()
settings = load_settings(ProductionSettings)
app = create_app(settings, create_services(settings))

# Start-up objects are never freed, and traversing them pauses a worker for over 100 ms. The
# default threshold is lower than the number of objects that the requests in progress hold.
gc.collect()
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
