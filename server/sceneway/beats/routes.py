from apiflask import APIBlueprint

blueprint = APIBlueprint("beats", __name__)
