from apiflask import APIBlueprint

blueprint = APIBlueprint("sync", __name__)
