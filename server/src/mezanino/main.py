"""Production entry point: `uvicorn mezanino.main:app`."""

from mezanino.app import create_app
from mezanino.core.logs import configure_logging
from mezanino.production import ProductionSettings, create_services, load_settings

configure_logging()
settings = load_settings(ProductionSettings)
app = create_app(settings, create_services(settings))
