from apiflask import APIBlueprint

blueprint = APIBlueprint("ai", __name__)
