from apiflask import APIBlueprint

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output({}, status_code=204)
def get_health() -> str:
    """Report that the API is reachable."""
    return ""
